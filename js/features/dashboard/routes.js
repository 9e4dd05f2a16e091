import {DashboardScreen} from './DashboardScreen';

export const dashboardRoutes = [
  {name: 'Dashboard', path: 'dashboard', title: 'Dashboard', component: DashboardScreen, access: 'log_cases'},
];
