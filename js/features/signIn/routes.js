import {SignInScreen} from './SignInScreen';

export const signInRoutes = [
  // The alias keeps any other URL in the address bar, so that it opens after sign-in.
  {name: 'SignIn', path: 'sign-in', alias: ['*'], title: 'Sign in', component: SignInScreen, access: 'signedOut'},
];
