export const privacyRoutes = [
  {
    name: 'Privacy',
    path: 'privacy',
    title: 'Privacy and data',
    getComponent: () => require('./PrivacyScreen').PrivacyScreen,
    access: 'signedIn',
  },
  {
    name: 'AdminPrivacyRequests',
    path: 'admin/privacy',
    title: 'Privacy requests',
    getComponent: () => require('./AdminPrivacyRequestsScreen').AdminPrivacyRequestsScreen,
    access: 'administer_app',
    isWebsiteOnly: true,
  },
];
