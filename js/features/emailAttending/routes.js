import {EmailSettingsScreen} from './EmailSettingsScreen';
import {LinkRequestScreen} from './LinkRequestScreen';
import {StopEmailsScreen} from './StopEmailsScreen';

export const emailAttendingRoutes = [
  {name: 'StopEmails', path: 'stop-emails', title: 'Request emails', component: StopEmailsScreen, access: 'public'},
  {
    name: 'EmailSettings',
    path: 'email-settings',
    title: 'Email settings',
    component: EmailSettingsScreen,
    access: 'public',
  },
  {
    name: 'EmailSettingsRequest',
    path: 'email-settings/link',
    title: 'Email settings',
    component: LinkRequestScreen,
    access: 'public',
  },
];
