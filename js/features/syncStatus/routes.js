export const syncStatusRoutes = [
  {
    name: 'SyncStatus',
    path: 'sync',
    title: 'Sync',
    getComponent: () => require('./SyncStatusScreen').SyncStatusScreen,
    access: 'sync_own_log',
  },
];
