import {CreateAccountScreen} from './CreateAccountScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';

export const signInRoutes = [
  // The alias keeps any other URL in the address bar, so that it opens after sign-in.
  {name: 'SignIn', path: 'sign-in', alias: ['*'], title: 'Sign in', component: SignInScreen, access: 'signedOut'},
  {
    name: 'CreateAccount',
    path: 'create-account',
    title: 'Create an account',
    component: CreateAccountScreen,
    access: 'signedOut',
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'Reset password',
    component: ResetPasswordScreen,
    access: 'signedOut',
  },
];
