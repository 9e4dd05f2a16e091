import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Section} from '../../../components/layout/Section';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {formatCount} from '../../../domain/text/formatting';
import {selectConflictNotices} from '../../../sync/conflictSelectors';
import {dismissConflicts} from '../../../sync/recordActions';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {describeEntryGroup, getEntryScreen} from '../entryDescriptions';
import {ConflictCard} from './ConflictCard';
import {ConflictList} from './ConflictList';

const PAGE_SIZE = 10;

export function ConflictSection() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const notices = useSelector(selectConflictNotices);
  const getProcedure = useSelector(selectProcedureLookup);
  // A notice that arrives during the confirmation is not dismissed.
  const [noticesToDismiss, setNoticesToDismiss] = useState(null);
  if (notices.length === 0) {
    return null;
  }

  function renderNotice(notice) {
    const screen = getEntryScreen(notice);
    const openRecord = screen && (() => openScreen(screen.name, screen.params));
    return (
      <ConflictCard
        key={notice.id}
        notice={notice}
        title={describeEntryGroup([notice], getProcedure)}
        onOpen={openRecord}
      />
    );
  }

  const action = notices.length > 1 ? {label: 'Dismiss all', onPress: () => setNoticesToDismiss(notices)} : undefined;
  return (
    <Section title="Edits that were replaced" action={action}>
      <ConflictList notices={notices} pageSize={PAGE_SIZE} renderNotice={renderNotice} />
      {noticesToDismiss && (
        <ConfirmSheet
          title={`Dismiss ${formatCount(noticesToDismiss.length, 'notice')}?`}
          message="Your log stays as it is now. You won’t be able to restore the replaced values."
          confirmLabel="Dismiss notices"
          isDestructive
          onConfirm={() => dispatch(dismissConflicts(noticesToDismiss))}
          onDismiss={() => setNoticesToDismiss(null)}
        />
      )}
    </Section>
  );
}
