export const oversightRoutes = [
  {
    name: 'Today',
    path: 'today',
    title: 'Today',
    getComponent: () => require('./today/TodayScreen').TodayScreen,
    access: 'view_program',
  },
  {
    name: 'Fellows',
    path: 'fellows',
    title: 'Fellows',
    getComponent: () => require('./roster/FellowsScreen').FellowsScreen,
    access: 'view_program',
  },
  {
    name: 'Fellow',
    path: 'fellows/:fellowId',
    title: 'Fellow',
    getComponent: () => require('./fellow/FellowScreen').FellowScreen,
    access: 'view_program',
  },
  {
    name: 'Insights',
    path: 'insights',
    title: 'Insights',
    getComponent: () => require('./insights/InsightsScreen').InsightsScreen,
    access: 'view_program',
  },
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    getComponent: () => require('./reports/ReportsScreen').ReportsScreen,
    access: 'view_program',
  },
];
