import {InvitationScreen} from './InvitationScreen';
import {JoinScreen} from './JoinScreen';

export const joinRoutes = [
  {name: 'Join', path: 'join', title: 'Join a program', component: JoinScreen, access: 'signedIn'},
  {name: 'Invitation', path: 'invitation', title: 'Invitation', component: InvitationScreen, access: 'public'},
];
