export const caseImportRoutes = [
  {
    name: 'ImportCases',
    path: 'import',
    title: 'Import cases',
    getComponent: () => require('./ImportCasesScreen').ImportCasesScreen,
    access: 'log_cases',
  },
];
