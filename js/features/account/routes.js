import {ProfileScreen} from './ProfileScreen';

export const accountRoutes = [
  {name: 'Profile', path: 'profile', title: 'Profile', component: ProfileScreen, access: 'signedIn'},
];
