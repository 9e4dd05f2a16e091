import {MoreScreen} from './MoreScreen';

export const moreRoutes = [{name: 'More', path: 'more', title: 'More', component: MoreScreen, access: 'signedIn'}];
