import {useDispatch} from 'react-redux';
import {invalidateQueries} from '../../api/queryCache';
import {Text} from '../../components/content/Text';
import {Thumbnail} from '../../components/content/Thumbnail';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {RowGroup} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {formatCount} from '../../domain/text/formatting';
import {usePermission} from '../../session/usePermission';
import {summarizeAdmission} from './changePreviews';
import {DirectorTaskRow} from './DirectorTasks';

/** The faculty whom a coordinator admitted, invited or renamed. Each row shows all that its confirmation grants. */
export function ConfirmationSection({directory, openSheet}) {
  const {admissions} = directory;
  const dispatch = useDispatch();
  const canConfirm = usePermission('link_attendings');
  const postConfirmations = useApiMutation('POST', '/faculty-confirmations');
  const [confirmAll, isConfirming] = useAsyncAction(async () => {
    try {
      await postConfirmations({body: {items: admissions}}, `${formatCount(admissions.length, 'attending')} confirmed`);
    } catch (error) {
      if (error.code === 'stale_form') {
        dispatch(invalidateQueries());
      }
      throw error;
    }
  });
  return (
    <Section title="Waiting for confirmation">
      {canConfirm && (
        <Text color="textMuted">
          Check each address. Once you confirm, they see the cases and requests with their name.
        </Text>
      )}
      <RowGroup>
        {admissions.map((admission) => (
          <DirectorTaskRow
            key={`${admission.kind}:${admission.memberId}`}
            leading={<Thumbnail icon="account-clock-outline" tone="warning" />}
            title={admission.fullName}
            subtitle={[admission.email, summarizeAdmission(admission, directory)].filter(Boolean).join('\n')}
            actionLabel="Review"
            onAction={() => openSheet('confirmAdmission', {admission})}
          />
        ))}
      </RowGroup>
      {canConfirm && (
        <Button
          label={`Confirm ${formatCount(admissions.length, 'attending')}`}
          icon="check"
          isLoading={isConfirming}
          onPress={confirmAll}
        />
      )}
    </Section>
  );
}
