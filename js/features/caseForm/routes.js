export const caseFormRoutes = [
  {
    name: 'LogCase',
    path: 'log',
    title: 'Log case',
    getComponent: () => require('./LogCaseScreen').LogCaseScreen,
    access: 'log_cases',
    isModal: true,
    nextScreenNames: ['CaseDetail'],
  },
  // A former fellow can still correct a case that the server refused.
  {
    name: 'EditCase',
    path: 'cases/:caseId/edit',
    title: 'Edit case',
    getComponent: () => require('./EditCaseScreen').EditCaseScreen,
    access: 'sync_own_log',
    isModal: true,
  },
];
