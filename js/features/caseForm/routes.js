import {EditCaseScreen} from './EditCaseScreen';
import {LogCaseScreen} from './LogCaseScreen';

export const caseFormRoutes = [
  {name: 'LogCase', path: 'log', title: 'Log case', component: LogCaseScreen, access: 'log_cases', isModal: true},
  // A former fellow can still correct a case that the server refused.
  {
    name: 'EditCase',
    path: 'cases/:caseId/edit',
    title: 'Edit case',
    component: EditCaseScreen,
    access: 'sync_own_log',
    isModal: true,
  },
];
