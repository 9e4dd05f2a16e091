import moment from 'moment';
import {useState} from 'react';
import {useApiMutation} from '../../api/hooks';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormSheet} from '../../components/FormSheet';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useSubmitForm} from '../../components/useSubmitForm';
import {formatLocalDate} from '../../domain/formatting';
import {CurrentPasswordField} from '../account/AccountFields';
import {RequestStatusBadge} from './RequestStatusBadge';
import {useCopyRequest} from './useCopyRequest';

function CopyOfferSheet({onRequestCopy, onContinue, onDismiss}) {
  const footer = (
    <>
      <Button label="Get a copy first" onPress={onRequestCopy} />
      <Button label="Continue without a copy" variant="subtle" onPress={onContinue} />
    </>
  );
  return (
    <Sheet title="Take your data with you?" footer={footer} onDismiss={onDismiss}>
      <Text color="textMuted">
        Hospitals ask for a case log when they grant privileges, and a deleted account can’t be brought back.
      </Text>
    </Sheet>
  );
}

function DeletionSheet({onDismiss}) {
  const [requestDeletion] = useApiMutation('POST', '/privacy/deletion');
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
      submitLabel="Delete my account"
      onDismiss={onDismiss}>
      <Text color="textMuted">You have 7 days to change your mind. After that, your account is erased for good.</Text>
      <CurrentPasswordField control={form.control} onSubmitEditing={form.submitForm} />
    </FormSheet>
  );
}

function DeletionStart({hasRequestedCopy}) {
  const [requestCopy] = useCopyRequest();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function acceptCopyOffer() {
    closeSheet();
    requestCopy();
  }

  return (
    <>
      <Button
        label="Request account deletion"
        variant="destructive"
        onPress={() => setOpenSheet(hasRequestedCopy ? 'deletion' : 'copyOffer')}
      />
      {openSheet === 'copyOffer' && (
        <CopyOfferSheet
          onRequestCopy={acceptCopyOffer}
          onContinue={() => setOpenSheet('deletion')}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'deletion' && <DeletionSheet onDismiss={closeSheet} />}
    </>
  );
}

function DeletionProgress({request}) {
  const showToast = useToast();
  const [sendCancellation] = useApiMutation('DELETE', '/privacy/deletion');
  const [cancelDeletion, isCancelling] = useAsyncAction(async () => {
    await sendCancellation();
    showToast({message: 'Deletion canceled. Your account stays.'});
  });
  return (
    <>
      <Banner
        tone="warning"
        message={`We received your request. Your account will be deleted by ${formatLocalDate(request.dueAt)}.`}
      />
      {request.status === 'received' && (
        <>
          <Text>You can cancel until {moment(request.processAfter).format('MMM D, YYYY [at] LT')}.</Text>
          <Button label="Cancel deletion" variant="outlined" isLoading={isCancelling} onPress={cancelDeletion} />
        </>
      )}
    </>
  );
}

export function DeletionCard({request, hasRequestedCopy}) {
  return (
    <Card title="Delete your account" action={request && <RequestStatusBadge request={request} />}>
      <Text color="textMuted">
        This erases your profile, log, feedback requests and scores. Answers that you gave as an attending stay with the
        fellow, without your name.
      </Text>
      {request ? <DeletionProgress request={request} /> : <DeletionStart hasRequestedCopy={hasRequestedCopy} />}
    </Card>
  );
}
