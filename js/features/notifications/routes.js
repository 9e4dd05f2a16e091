import {NotificationSettingsScreen} from './NotificationSettingsScreen';
import {NotificationsScreen} from './NotificationsScreen';

export const notificationRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    title: 'Notifications',
    component: NotificationsScreen,
    access: 'signedIn',
  },
  {
    name: 'NotificationSettings',
    path: 'notifications/settings',
    title: 'Notification settings',
    component: NotificationSettingsScreen,
    access: 'signedIn',
  },
];
