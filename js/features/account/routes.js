export const accountRoutes = [
  {
    name: 'Profile',
    path: 'profile',
    title: 'Profile',
    getComponent: () => require('./ProfileScreen').ProfileScreen,
    access: 'signedIn',
  },
];
