import moment from 'moment';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Banner} from '../../components/status/Banner';
import {MessageCard} from '../../components/status/MessageCard';
import {isFacultyRole} from '../../domain/account/memberRoles';
import {formatLocalDate} from '../../domain/text/formatting';
import {selectAccount} from '../../sync/accountSelectors';
import {DeletionSheet} from './DeletionSheet';

function DeletionProgress({request}) {
  const sendCancellation = useApiMutation('DELETE', '/privacy/deletion');
  const [cancelDeletion, isCancelling] = useAsyncAction(() =>
    sendCancellation({}, 'Deletion canceled. Your account stays.'),
  );
  const canCancel = request.status === 'received';
  const erasureTime = moment(request.processAfter).format('MMM D, YYYY [at] LT');
  return (
    <>
      <Banner
        tone="warning"
        message={
          canCancel
            ? `Your account will be erased on ${erasureTime}. You can cancel until then.`
            : 'Your account is being erased now.'
        }
      />
      <Text color="textMuted">Every copy, backups included, will be deleted by {formatLocalDate(request.dueAt)}.</Text>
      {canCancel && (
        <Button label="Cancel deletion" variant="outlined" isLoading={isCancelling} onPress={cancelDeletion} />
      )}
    </>
  );
}

function DeletionOffer({isOnlyAdmin, onPress}) {
  return isOnlyAdmin ? (
    <Banner message="You’re the only Plana admin. Have another admin account created before you delete this one." />
  ) : (
    <Button label="Request account deletion" variant="destructive" onPress={onPress} />
  );
}

function describeDeletion({membership, permissions}) {
  return [
    permissions.includes('sync_own_log')
      ? 'This erases your profile, log, feedback and game scores. Your signed logs go too, and their verification links stop working.'
      : 'This erases your profile, settings and game scores.',
    isFacultyRole(membership?.role) &&
      'Your answers stay with each fellow, without an author. Your name stays on the cases where a fellow typed it.',
    permissions.includes('sign_logs') && 'It also stays on the logs that you signed.',
    permissions.includes('manage_directors') && 'If you’re the only director, the Plana team invites a successor.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** `request` is the open deletion request, if there is one. Other props go to DeletionSheet. */
export function DeletionCard({request, isOnlyAdmin, ...sheetProps}) {
  const account = useSelector(selectAccount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <MessageCard
      icon="account-remove-outline"
      tone="error"
      title={request ? 'Deletion requested' : 'Delete your account'}
      message={request ? `You asked on ${formatLocalDate(request.createdAt)}` : 'Erased 7 days after you ask'}>
      <Text color="textMuted">{describeDeletion(account)}</Text>
      {request ? (
        <DeletionProgress request={request} />
      ) : (
        <DeletionOffer isOnlyAdmin={isOnlyAdmin} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <DeletionSheet {...sheetProps} onDismiss={() => setIsSheetOpen(false)} />}
    </MessageCard>
  );
}
