export const emailAttendingRoutes = [
  {
    name: 'StopEmails',
    path: 'stop-emails',
    title: 'Request emails',
    getComponent: () => require('./StopEmailsScreen').StopEmailsScreen,
    access: 'public',
  },
  {
    name: 'EmailSettings',
    path: 'email-settings',
    title: 'Email settings',
    getComponent: () => require('./EmailSettingsScreen').EmailSettingsScreen,
    access: 'public',
  },
  {
    name: 'EmailSettingsRequest',
    path: 'email-settings/link',
    title: 'Email settings',
    getComponent: () => require('./LinkRequestScreen').LinkRequestScreen,
    access: 'public',
  },
];
