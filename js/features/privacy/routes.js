import {AdminPrivacyRequestsScreen} from './AdminPrivacyRequestsScreen';
import {PrivacyScreen} from './PrivacyScreen';

export const privacyRoutes = [
  {name: 'Privacy', path: 'privacy', title: 'Privacy and data', component: PrivacyScreen, access: 'signedIn'},
  {
    name: 'AdminPrivacyRequests',
    path: 'admin/privacy',
    title: 'Privacy requests',
    component: AdminPrivacyRequestsScreen,
    access: 'administer_app',
    isWebsiteOnly: true,
  },
];
