export const statsRoutes = [
  {
    name: 'Stats',
    path: 'stats',
    title: 'Stats',
    getComponent: () => require('./StatsScreen').StatsScreen,
    access: 'sync_own_log',
  },
  {
    name: 'Requirement',
    path: 'stats/:requirementKey',
    title: 'Requirement',
    getComponent: () => require('./RequirementScreen').RequirementScreen,
    access: 'sync_own_log',
  },
];
