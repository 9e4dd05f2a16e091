export const notificationRoutes = [
  {
    name: 'Notifications',
    path: 'notifications',
    title: 'Notifications',
    getComponent: () => require('./NotificationsScreen').NotificationsScreen,
    access: 'signedIn',
  },
  {
    name: 'NotificationSettings',
    path: 'notifications/settings',
    title: 'Notification settings',
    getComponent: () => require('./NotificationSettingsScreen').NotificationSettingsScreen,
    access: 'signedIn',
  },
];
