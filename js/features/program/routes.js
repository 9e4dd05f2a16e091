const access = 'manage_program';

export const programRoutes = [
  {
    name: 'Program',
    path: 'program',
    title: 'Program',
    getComponent: () => require('./overview/ProgramScreen').ProgramScreen,
    access,
  },
  {
    name: 'Members',
    path: 'program/members',
    title: 'Members',
    getComponent: () => require('./members/MembersScreen').MembersScreen,
    access,
  },
  {
    name: 'JoinRequests',
    path: 'program/requests',
    title: 'Join requests',
    getComponent: () => require('./joinRequests/JoinRequestsScreen').JoinRequestsScreen,
    access,
  },
  {
    name: 'Invitations',
    path: 'program/invitations',
    title: 'Invitations',
    getComponent: () => require('./invitations/InvitationsScreen').InvitationsScreen,
    access,
  },
  {
    name: 'InvitePeople',
    path: 'program/invite',
    title: 'Invite people',
    getComponent: () => require('./roster/RosterScreen').RosterScreen,
    access,
  },
  {
    name: 'Locations',
    path: 'program/locations',
    title: 'Locations',
    getComponent: () => require('./locations/LocationsScreen').LocationsScreen,
    access,
  },
  {
    name: 'Requirements',
    path: 'program/requirements',
    title: 'Requirements',
    getComponent: () => require('./requirements/RequirementsScreen').RequirementsScreen,
    access,
  },
];
