import {ImportCasesScreen} from './ImportCasesScreen';

export const caseImportRoutes = [
  {name: 'ImportCases', path: 'import', title: 'Import cases', component: ImportCasesScreen, access: 'log_cases'},
];
