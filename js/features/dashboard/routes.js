export const dashboardRoutes = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    title: 'Dashboard',
    getComponent: () => require('./DashboardScreen').DashboardScreen,
    access: 'log_cases',
    nextScreenNames: ['LogCase', 'Cases'],
  },
];
