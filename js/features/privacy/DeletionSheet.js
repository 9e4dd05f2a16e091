import {useState} from 'react';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {CurrentPasswordField} from '../../components/forms/AccountFields';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {FormSheet} from '../../components/sheets/FormSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {usePermission} from '../../session/usePermission';

function CopyOfferSheet({onRequestCopy, onContinue, onDismiss}) {
  const hasOwnLog = usePermission('sync_own_log');
  const footer = (
    <>
      <Button label="Get a copy first" onPress={onRequestCopy} />
      <Button label="Continue without a copy" variant="subtle" onPress={onContinue} />
    </>
  );
  return (
    <Sheet title="Take your data with you?" footer={footer} onDismiss={onDismiss}>
      <Text color="textMuted">
        A deleted account can’t be brought back.
        {hasOwnLog && ' Hospitals ask for your case log when they grant privileges.'}
      </Text>
    </Sheet>
  );
}

function PasswordConfirmationSheet({onDismiss}) {
  const requestDeletion = useApiMutation('POST', '/privacy/deletion');
  const form = useSubmitForm({
    defaultValues: {password: ''},
    async onSubmit(body) {
      await requestDeletion({body});
      onDismiss();
    },
  });
  return (
    <FormSheet
      isDestructive
      title="Delete your account?"
      form={form}
      hasChanges={false}
      submitLabel="Delete my account"
      onDismiss={onDismiss}>
      <Text color="textMuted">
        You have 7 days to change your mind. Then your account is erased and can’t be brought back. It leaves our
        backups within 30 days of today.
      </Text>
      <CurrentPasswordField control={form.control} enterKeyHint="done" onSubmitEditing={form.submitForm} />
    </FormSheet>
  );
}

/** Offers a data copy unless the user `hasRequestedCopy`, then asks for the password and requests the deletion. */
export function DeletionSheet({hasRequestedCopy, onRequestCopy, onDismiss}) {
  const [isOfferOpen, setIsOfferOpen] = useState(!hasRequestedCopy);

  function acceptOffer() {
    onDismiss();
    onRequestCopy();
  }

  return isOfferOpen ? (
    <CopyOfferSheet onRequestCopy={acceptOffer} onContinue={() => setIsOfferOpen(false)} onDismiss={onDismiss} />
  ) : (
    <PasswordConfirmationSheet onDismiss={onDismiss} />
  );
}
