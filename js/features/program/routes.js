import {InvitationsScreen} from './invitations/InvitationsScreen';
import {JoinRequestsScreen} from './joinRequests/JoinRequestsScreen';
import {LocationsScreen} from './locations/LocationsScreen';
import {MembersScreen} from './members/MembersScreen';
import {ProgramScreen} from './overview/ProgramScreen';
import {RequirementsScreen} from './requirements/RequirementsScreen';
import {RosterScreen} from './roster/RosterScreen';

const access = 'manage_program';

export const programRoutes = [
  {name: 'Program', path: 'program', title: 'Program', component: ProgramScreen, access},
  {name: 'Members', path: 'program/members', title: 'Members', component: MembersScreen, access},
  {name: 'JoinRequests', path: 'program/requests', title: 'Join requests', component: JoinRequestsScreen, access},
  {name: 'Invitations', path: 'program/invitations', title: 'Invitations', component: InvitationsScreen, access},
  {name: 'InvitePeople', path: 'program/invite', title: 'Invite people', component: RosterScreen, access},
  {name: 'Locations', path: 'program/locations', title: 'Locations', component: LocationsScreen, access},
  {name: 'Requirements', path: 'program/requirements', title: 'Requirements', component: RequirementsScreen, access},
];
