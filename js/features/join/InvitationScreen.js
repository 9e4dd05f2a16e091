import {useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {BrandScreen} from '../../components/layout/BrandScreen';
import {Screen} from '../../components/layout/Screen';
import {EmptyState, ErrorState} from '../../components/status/EmptyState';
import {Skeleton, SkeletonBlock} from '../../components/status/Skeleton';
import {selectAccount} from '../../sync/accountSelectors';
import {useIsWideLayout} from '../../theme/theme';
import {HomeRedirect} from './HomeRedirect';
import {InvitedRegistration, InvitedSignIn, SignedInAcceptance} from './InvitationAcceptance';
import {useLinkedInvitation} from './useLinkedInvitation';

const REFUSALS = {
  invitation_used: {
    icon: 'check-circle-outline',
    tone: 'brand',
    title: 'Invitation already accepted',
    message: 'Each invitation works once. Use the account that accepted it.',
  },
  invitation_expired: {
    icon: 'clock-alert-outline',
    title: 'This invitation has expired',
    message: 'Ask whoever invited you to resend it.',
  },
  invitation_revoked: {
    icon: 'email-remove-outline',
    title: 'This invitation was withdrawn',
    message: 'Ask whoever invited you for a new one.',
  },
};
const INVALID_LINK = {
  icon: 'link-variant-off',
  title: 'This link doesn’t work',
  message: 'Use the link or the code in your newest invitation email.',
};

const SKELETON = (
  <Skeleton>
    <SkeletonBlock width={40} height={40} />
    <SkeletonBlock width="75%" height={22} />
    <SkeletonBlock height={14} />
    <SkeletonBlock width="55%" height={14} />
    <SkeletonBlock height={48} />
    <SkeletonBlock height={48} />
  </Skeleton>
);

function InvitationError({error, account, onRetry, onClose}) {
  if (error.status !== 422) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  if (error.code === 'invitation_used' && account?.membership?.status === 'active') {
    return <HomeRedirect />;
  }
  return (
    <EmptyState tone="warning" {...(REFUSALS[error.code] ?? INVALID_LINK)}>
      <Button label={account ? 'Continue to Plana' : 'Go to sign in'} variant="outlined" onPress={onClose} />
    </EmptyState>
  );
}

/** The target of the invitation mail's link, for a new user, a signed-out user and a signed-in user. */
export function InvitationScreen({navigation}) {
  const account = useSelector(selectAccount);
  const {invitation, error, loadInvitation} = useLinkedInvitation();
  const Frame = useIsWideLayout() && !account ? BrandScreen : Screen;

  if (invitation && !account) {
    return invitation.hasAccount ? (
      <InvitedSignIn invitation={invitation} />
    ) : (
      <InvitedRegistration invitation={invitation} />
    );
  }
  return (
    <Frame title="Invitation">
      {invitation && <SignedInAcceptance invitation={invitation} user={account.user} />}
      {error && (
        <InvitationError error={error} account={account} onRetry={loadInvitation} onClose={navigation.popToTop} />
      )}
      {!invitation && !error && SKELETON}
    </Frame>
  );
}
