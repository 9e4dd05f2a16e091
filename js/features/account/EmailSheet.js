import {useState} from 'react';
import {Text} from '../../components/content/Text';
import {AccountEmailField, buildNextKeyProps, CurrentPasswordField} from '../../components/forms/AccountFields';
import {ResendableCodeField} from '../../components/forms/ResendableCodeField';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';

function NewEmailSheet({onSubmit, onDismiss}) {
  const form = useSubmitForm({defaultValues: {email: '', password: ''}, onSubmit});
  return (
    <FormSheet title="Change email" form={form} submitLabel="Send code" onDismiss={onDismiss}>
      <Text color="textMuted">We’ll send a code to the new address to check that it’s yours.</Text>
      <AccountEmailField
        control={form.control}
        label="New email"
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <CurrentPasswordField
        control={form.control}
        label="Current password"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

function EmailCodeSheet({email, onResend, onDismiss}) {
  const changeEmail = useApiMutation('PUT', '/me/email', {waitsForSync: true});
  const form = useSubmitForm({
    defaultValues: {code: ''},
    async onSubmit({code}) {
      await changeEmail({body: {email, code}}, 'Email changed');
      onDismiss();
    },
  });
  return (
    <FormSheet hasChanges title="Check your email" form={form} submitLabel="Confirm email" onDismiss={onDismiss}>
      <Text color="textMuted">We sent an email to {email}. Your address changes when you enter its code.</Text>
      <ResendableCodeField
        control={form.control}
        enterKeyHint="go"
        onResend={onResend}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

export function EmailSheet({onDismiss}) {
  const requestCode = useApiMutation('POST', '/me/email/code');
  const [sentRequest, setSentRequest] = useState(null);

  async function sendCode(body) {
    await requestCode({body});
    setSentRequest(body);
  }

  return sentRequest ? (
    <EmailCodeSheet email={sentRequest.email.trim()} onResend={() => sendCode(sentRequest)} onDismiss={onDismiss} />
  ) : (
    <NewEmailSheet onSubmit={sendCode} onDismiss={onDismiss} />
  );
}
