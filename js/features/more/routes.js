export const moreRoutes = [
  {
    name: 'More',
    path: 'more',
    title: 'More',
    getComponent: () => require('./MoreScreen').MoreScreen,
    access: 'signedIn',
  },
];
