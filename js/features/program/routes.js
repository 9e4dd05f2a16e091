import {InvitationsScreen} from './InvitationsScreen';
import {JoinRequestsScreen} from './JoinRequestsScreen';
import {LocationsScreen} from './LocationsScreen';
import {MembersScreen} from './MembersScreen';
import {ProgramScreen} from './ProgramScreen';
import {RequirementsScreen} from './RequirementsScreen';

const access = 'manage_program';

export const programRoutes = [
  {name: 'Program', path: 'program', title: 'Program', component: ProgramScreen, access},
  {name: 'Members', path: 'program/members', title: 'Members', component: MembersScreen, access},
  {name: 'JoinRequests', path: 'program/requests', title: 'Join requests', component: JoinRequestsScreen, access},
  {name: 'Invitations', path: 'program/invitations', title: 'Invitations', component: InvitationsScreen, access},
  {name: 'Locations', path: 'program/locations', title: 'Locations', component: LocationsScreen, access},
  {name: 'Requirements', path: 'program/requirements', title: 'Requirements', component: RequirementsScreen, access},
];
