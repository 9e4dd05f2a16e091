import {SignedLogScreen} from './owner/SignedLogScreen';
import {SignOffScreen} from './review/SignOffScreen';
import {FellowSignedLogScreen} from './staff/FellowSignedLogScreen';
import {VerificationScreen} from './verification/VerificationScreen';

export const signedLogRoutes = [
  {name: 'SignedLog', path: 'signed-log', title: 'Signed log', component: SignedLogScreen, access: 'sync_own_log'},
  {name: 'SignOff', path: 'sign-off/:requestId', title: 'Sign-off', component: SignOffScreen, access: 'sign_logs'},
  {
    name: 'FellowSignedLog',
    path: 'fellows/signed-logs/:attestationId',
    title: 'Signed log',
    component: FellowSignedLogScreen,
    access: 'view_program',
  },
  {name: 'Verification', path: 'verify', title: 'Verify a log', component: VerificationScreen, access: 'public'},
];
