export const caseRoutes = [
  {
    name: 'Cases',
    path: 'cases',
    title: 'Cases',
    getComponent: () => require('./CasesScreen').CasesScreen,
    access: 'sync_own_log',
    nextScreenNames: ['LogCase'],
  },
  {
    name: 'CaseDetail',
    path: 'cases/:caseId',
    title: 'Case',
    getComponent: () => require('./CaseDetailScreen').CaseDetailScreen,
    access: 'sync_own_log',
    nextScreenNames: ['LogCase'],
  },
];
