export const recentsRoutes = [
  {
    name: 'Recents',
    path: 'recents',
    title: 'Recents',
    getComponent: () => require('./RecentsScreen').RecentsScreen,
    access: 'log_cases',
  },
  {
    name: 'BulkDuplicate',
    path: 'cases/:caseId/duplicate',
    title: 'Bulk duplicate',
    getComponent: () => require('./BulkDuplicateScreen').BulkDuplicateScreen,
    access: 'log_cases',
  },
];
