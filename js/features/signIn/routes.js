export const signInRoutes = [
  // The alias keeps any other URL in the address bar, so that it opens after sign-in.
  {
    name: 'SignIn',
    path: 'sign-in',
    alias: ['*'],
    title: 'Sign in',
    getComponent: () => require('./SignInScreen').SignInScreen,
    access: 'signedOut',
  },
  {
    name: 'CreateAccount',
    path: 'create-account',
    title: 'Create an account',
    getComponent: () => require('./CreateAccountScreen').CreateAccountScreen,
    access: 'signedOut',
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'Reset password',
    getComponent: () => require('./ResetPasswordScreen').ResetPasswordScreen,
    access: 'signedOut',
  },
];
