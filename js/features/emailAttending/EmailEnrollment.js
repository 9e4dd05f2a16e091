// "Email me requests" on an attending's invitation.
import {Divider} from 'react-native-paper';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {Banner} from '../../components/status/Banner';
import {EmptyState} from '../../components/status/EmptyState';
import {formatCount} from '../../domain/text/formatting';
import {SettingsButton} from './SettingsButton';

/** Precedes the fields of a new account. `onEnrolled` receives the attending's EmailSettings. */
export function EmailRequestsOffer({email, code, onEnrolled}) {
  const postEnrollment = useApiMutation('POST', '/email-attendings', {isAnonymous: true});
  const {submitForm, submitError, isSubmitting} = useSubmitForm({
    defaultValues: {},
    onSubmit: async () => onEnrolled(await postEnrollment({body: {email, code}})),
  });
  return (
    <>
      <Stack gap="sm">
        {submitError && <Banner tone="error" message={submitError.message} />}
        <Button label="Email me requests" icon="email-fast-outline" isLoading={isSubmitting} onPress={submitForm} />
        <Text variant="caption" color="textMuted" align="center">
          No password or app. Answer from each email, and stop any time.
        </Text>
      </Stack>
      <Divider bold />
      <Text weight="semibold">Or create an account to see your cases too</Text>
    </>
  );
}

function describeNextStep({email, programName, isAwaitingConfirmation, pendingCount}) {
  if (isAwaitingConfirmation) {
    return `Requests will go to ${email} once the director of ${programName} confirms you.`;
  }
  return pendingCount > 0
    ? `We’re sending ${formatCount(pendingCount, 'waiting request')} to ${email} now.`
    : `When a fellow asks for your feedback, we’ll email ${email}.`;
}

export function EmailEnrollmentResult({settings}) {
  return (
    <Screen title="Invitation">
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
