import {ActivityHistoryScreen} from './ActivityHistoryScreen';
import {ActivityScreen} from './ActivityScreen';

export const activityRoutes = [
  {name: 'Activity', path: 'activity', title: 'Activity', component: ActivityScreen, access: 'log_cases'},
  {
    name: 'ActivityHistory',
    path: 'activity/history',
    title: 'Activity history',
    component: ActivityHistoryScreen,
    access: 'sync_own_log',
  },
];
