import {useDispatch, useSelector} from 'react-redux';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Banner} from '../../components/status/Banner';
import {formatCount} from '../../domain/text/formatting';
import {signOut} from '../../session/sessionActions';
import {selectUnsyncedEntries} from '../../sync/statusSelectors';
import {selectDrafts} from '../caseForm/drafts';
import {formatEntryCount} from '../syncStatus/entryDescriptions';

export function SignOutSheet({onDismiss}) {
  const dispatch = useDispatch();
  const unsyncedEntries = useSelector(selectUnsyncedEntries);
  const draftCount = useSelector(selectDrafts).length;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="You’ll need a connection to sign in again."
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onDismiss={onDismiss}>
      {unsyncedEntries.length > 0 && (
        <Banner
          tone="warning"
          message={`Not synced yet: ${formatEntryCount(unsyncedEntries)}. Sign in on this device again to upload your work.`}
        />
      )}
      {draftCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(draftCount, 'draft')} will stay on this device until you sign in again.`}
        />
      )}
    </ConfirmSheet>
  );
}
