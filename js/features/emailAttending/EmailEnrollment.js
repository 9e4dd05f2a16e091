// "Email me requests" on an attending's invitation.
import {Divider} from 'react-native-paper';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {formatCount} from '../../domain/text/formatting';
import {Wordmark} from '../feedback/Wordmark';
import {SettingsButton} from './SettingsButton';

/**
 * Returns the props of EmailRequestsOffer, which remounts when a tablet rotates.
 * `onEnrolled` receives the attending's EmailSettings.
 */
export function useEmailEnrollment({email, code, onEnrolled}) {
  const postEnrollment = useApiMutation('POST', '/email-attendings', {isAnonymous: true});
  const [onEnroll, isEnrolling] = useAsyncAction(async () =>
    onEnrolled(await postEnrollment({body: {email, code}}, 'Request emails are on')),
  );
  return {onEnroll, isEnrolling};
}

/** Precedes the fields of a new account. */
export function EmailRequestsOffer({isEnrolling, onEnroll}) {
  return (
    <>
      <Stack gap="sm">
        <Button label="Email me requests" icon="email-fast-outline" isLoading={isEnrolling} onPress={onEnroll} />
        <Text variant="caption" color="textMuted" align="center">
          No password or app. Answer from each email, and stop any time.
        </Text>
      </Stack>
      <Divider bold />
      <Text weight="semibold">Or create an account to see your cases</Text>
    </>
  );
}

function describeNextStep({programName, isAwaitingConfirmation, pendingCount}) {
  if (isAwaitingConfirmation) {
    return `Requests start once the director of ${programName} confirms you.`;
  }
  return pendingCount > 0
    ? `We’re sending ${formatCount(pendingCount, 'waiting request')} to you now.`
    : 'When a fellow asks for your feedback, we’ll email you.';
}

export function EmailEnrollmentResult({settings}) {
  return (
    <Screen title="Invitation" actions={<Wordmark />}>
      <EmptyState
        icon="email-check-outline"
        tone="success"
        title="You’re all set"
        message={`${describeNextStep(settings)} You can close this page.`}>
        <SettingsButton />
      </EmptyState>
    </Screen>
  );
}
