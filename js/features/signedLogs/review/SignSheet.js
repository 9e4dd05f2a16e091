import {Text} from '../../../components/content/Text';
import {CurrentPasswordField} from '../../../components/forms/AccountFields';
import {useSubmitForm} from '../../../components/forms/useSubmitForm';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {formatLongPeriod} from '../../../domain/documents/periods';
import {SIGNATURE_STATEMENT} from '../../../domain/documents/signatureStatus';
import {formatCount} from '../../../domain/text/formatting';

/** Signs exactly `review`. It calls `onSign(signedLog)`, or `onOutdated()` if the log has changed since. */
export function SignSheet({review: {request, snapshot, digest}, onSign, onOutdated, onDismiss}) {
  const postSignature = useApiMutation('POST', '/program/sign-off-requests/{requestId}/signature');
  const form = useSubmitForm({
    defaultValues: {password: ''},
    async onSubmit({password}) {
      try {
        onSign(await postSignature({path: {requestId: request.id}, body: {password, digest}}, 'Log signed'));
      } catch (error) {
        if (error.code !== 'log_changed') {
          throw error;
        }
        await onOutdated();
      }
    },
  });
  return (
    <FormSheet title="Sign this log" form={form} submitLabel="Sign log" hasChanges={false} onDismiss={onDismiss}>
      <Text color="textMuted">
        {snapshot.fellowName}, {formatCount(snapshot.records.cases.length, 'case')} from {formatLongPeriod(snapshot)}
      </Text>
      <Text weight="medium">“{SIGNATURE_STATEMENT}”</Text>
      <CurrentPasswordField control={form.control} enterKeyHint="go" onSubmitEditing={form.submitForm} />
      <Text variant="caption" color="textMuted">
        Your name stays on this signed log, even if you delete your account. You can revoke your signature later.
      </Text>
    </FormSheet>
  );
}
