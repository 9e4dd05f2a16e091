import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useSubmitForm} from '../../components/useSubmitForm';
import {SPACING} from '../../theme/tokens';
import {AccountEmailField} from '../account/AccountFields';
import {StepScreen} from './StepScreen';

/**
 * Asks for an address, awaits `onSendCode(email)`, then calls `onContinue(email)`.
 * The button named `skipLabel` calls `onSkip(email)` for a user who has a code. Other props go to StepScreen.
 */
export function EmailStep({defaultEmail, skipLabel, onSendCode, onContinue, onSkip = onContinue, ...props}) {
  const form = useSubmitForm({
    defaultValues: {email: defaultEmail},
    async onSubmit({email}) {
      await onSendCode(email.trim());
      onContinue(email.trim());
    },
  });
  const skipSending = form.handleSubmit(({email}) => onSkip(email.trim()));

  return (
    <StepScreen form={form} submitLabel="Send code" {...props}>
      <AccountEmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <StepLink label={skipLabel} onPress={skipSending} />
    </StepScreen>
  );
}

/** A text button that lines up with the fields. */
export function StepLink(props) {
  return <Button variant="text" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-start', margin: -SPACING.sm}});
