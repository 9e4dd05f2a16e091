export const signedLogRoutes = [
  {
    name: 'SignedLog',
    path: 'signed-log',
    title: 'Signed log',
    getComponent: () => require('./owner/SignedLogScreen').SignedLogScreen,
    access: 'sync_own_log',
  },
  {
    name: 'SignOff',
    path: 'sign-off/:requestId',
    title: 'Sign-off',
    getComponent: () => require('./review/SignOffScreen').SignOffScreen,
    access: 'sign_logs',
  },
  {
    name: 'FellowSignedLog',
    path: 'fellows/signed-logs/:attestationId',
    title: 'Signed log',
    getComponent: () => require('./staff/FellowSignedLogScreen').FellowSignedLogScreen,
    access: 'view_program',
  },
  {
    name: 'Verification',
    path: 'verify',
    title: 'Verify a log',
    getComponent: () => require('./verification/VerificationScreen').VerificationScreen,
    access: 'public',
  },
];
