import {FellowScreen} from './fellow/FellowScreen';
import {InsightsScreen} from './insights/InsightsScreen';
import {ReportsScreen} from './reports/ReportsScreen';
import {FellowsScreen} from './roster/FellowsScreen';
import {TodayScreen} from './today/TodayScreen';

export const oversightRoutes = [
  {name: 'Today', path: 'today', title: 'Today', component: TodayScreen, access: 'view_program'},
  {name: 'Fellows', path: 'fellows', title: 'Fellows', component: FellowsScreen, access: 'view_program'},
  {name: 'Fellow', path: 'fellows/:fellowId', title: 'Fellow', component: FellowScreen, access: 'view_program'},
  {name: 'Insights', path: 'insights', title: 'Insights', component: InsightsScreen, access: 'view_program'},
  {name: 'Reports', path: 'reports', title: 'Reports', component: ReportsScreen, access: 'view_program'},
];
