import {CaseDetailScreen} from './CaseDetailScreen';
import {CasesScreen} from './CasesScreen';

export const caseRoutes = [
  {name: 'Cases', path: 'cases', title: 'Cases', component: CasesScreen, access: 'sync_own_log'},
  {name: 'CaseDetail', path: 'cases/:caseId', title: 'Case', component: CaseDetailScreen, access: 'sync_own_log'},
];
