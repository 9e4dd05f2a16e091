export const activityRoutes = [
  {
    name: 'Activity',
    path: 'activity',
    title: 'Activity',
    getComponent: () => require('./ActivityScreen').ActivityScreen,
    access: 'log_cases',
  },
  {
    name: 'ActivityHistory',
    path: 'activity/history',
    title: 'Activity history',
    getComponent: () => require('./ActivityHistoryScreen').ActivityHistoryScreen,
    access: 'sync_own_log',
  },
];
