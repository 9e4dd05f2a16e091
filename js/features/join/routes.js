export const joinRoutes = [
  {
    name: 'Join',
    path: 'join',
    title: 'Join a program',
    getComponent: () => require('./JoinScreen').JoinScreen,
    access: 'signedIn',
  },
  {
    name: 'Invitation',
    path: 'invitation',
    title: 'Invitation',
    getComponent: () => require('./InvitationScreen').InvitationScreen,
    access: 'public',
  },
];
