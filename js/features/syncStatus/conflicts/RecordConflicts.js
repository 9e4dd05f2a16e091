import {useSelector} from 'react-redux';
import {selectConflictNotices} from '../../../sync/conflictSelectors';
import {ConflictCard} from './ConflictCard';
import {ConflictList} from './ConflictList';

const PAGE_SIZE = 2;

const renderNotice = (notice) => <ConflictCard key={notice.id} notice={notice} title="An edit was replaced" />;

/** The conflicts of one record, for its own screen. */
export function RecordConflicts({recordId}) {
  const notices = useSelector(selectConflictNotices).filter(({record}) => record.id === recordId);
  return <ConflictList notices={notices} pageSize={PAGE_SIZE} renderNotice={renderNotice} />;
}
