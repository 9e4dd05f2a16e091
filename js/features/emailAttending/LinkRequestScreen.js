import {useState} from 'react';
import {AccountEmailField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Banner} from '../../components/status/Banner';
import {StepScreen} from '../signIn/StepScreen';

/** Mails the link to Email settings. `warning` says why the link that was opened does not work. */
export function LinkRequestScreen({warning}) {
  const postLinkRequest = useApiMutation('POST', '/email-settings/link', {isAnonymous: true});
  const [recipient, setRecipient] = useState(null);
  const form = useSubmitForm({
    defaultValues: {email: ''},
    async onSubmit({email}) {
      setRecipient(null);
      await postLinkRequest({body: {email: email.trim()}});
      setRecipient(email.trim());
    },
  });
  return (
    <StepScreen
      title="Email settings"
      icon="email-edit-outline"
      heading="Get your settings link"
      message="For attendings who answer by email. The link lets you turn requests on or off, get them again, download your data or have it erased."
      form={form}
      submitLabel={recipient ? 'Send another link' : 'Email me a link'}>
      {warning && !recipient && <Banner tone="warning" message={warning} />}
      {recipient && <Banner tone="success" message={`Check ${recipient}. The link works for an hour.`} />}
      <AccountEmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
    </StepScreen>
  );
}
