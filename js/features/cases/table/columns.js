import {useSelector} from 'react-redux';
import {DATE_COLUMN, PATIENT_CODE_COLUMN, ProcedureCell, ROLE_COLUMN} from '../../../components/cases/caseColumns';
import {LevelBars} from '../../../components/charts/LevelBars';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {TitleCell} from '../../../components/tables/TitleCell';
import {isOpen} from '../../../domain/feedback/requests';
import {selectLocationsById} from '../../../sync/accountSelectors';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {selectRequestOfCase} from '../../feedback/fellow/feedbackSelectors';
import {SYNC_STATE_LABELS, SyncStateBadge} from '../../syncStatus/SyncStateBadge';
import {RetryButton} from '../RetryButton';
import {SelectionMark, useRowSelection} from '../selection/rowSelection';

function OwnProcedureCell({record, hasThumbnail}) {
  const getProcedure = useSelector(selectProcedureLookup);
  return <ProcedureCell record={record} procedure={getProcedure(record.procedureId)} hasThumbnail={hasThumbnail} />;
}

function AttendingCell({record}) {
  const location = useSelector(selectLocationsById).get(record.locationId);
  return <TitleCell title={record.attendingName} subtitle={location?.name} weight="regular" />;
}

function FeedbackCell({record}) {
  const request = useSelector((state) => selectRequestOfCase(state, record.id));
  if (request && isOpen(request)) {
    return (
      <Text variant="caption" color="warning">
        Waiting
      </Text>
    );
  }
  return request?.zwischLevel ? <LevelBars level={request.zwischLevel} /> : null;
}

/** Nearly every case is synced, so that state is plain text, and only the others are highlighted. */
function SyncCell({record: {syncState}}) {
  if (syncState !== 'synced') {
    return syncState === 'pending' && <SyncStateBadge syncState={syncState} />;
  }
  return (
    <>
      <Icon name="cloud-check-outline" size={18} color="success" />
      <Text variant="caption" color="textMuted">
        {SYNC_STATE_LABELS.synced}
      </Text>
    </>
  );
}

function SelectionCell({record}) {
  return <SelectionMark isSelected={useRowSelection(record.id).isSelected} />;
}

const buildMainColumns = ({hasThumbnail}) => [
  DATE_COLUMN,
  {
    title: 'Procedure and diagnosis',
    flex: hasThumbnail ? 5 : 4,
    renderCell: (record) => <OwnProcedureCell record={record} hasThumbnail={hasThumbnail} />,
  },
  ROLE_COLUMN,
  {title: 'Attending and location', flex: 3, renderCell: (record) => <AttendingCell record={record} />},
];

export const COMPACT_CASE_COLUMNS = buildMainColumns({hasThumbnail: false});

export const ALL_CASE_COLUMNS = [
  ...buildMainColumns({hasThumbnail: true}),
  PATIENT_CODE_COLUMN,
  {title: 'Feedback', width: 70, renderCell: (record) => <FeedbackCell record={record} />},
];

export const SYNC_COLUMN = {
  title: 'Sync',
  width: 92,
  renderCell: (record) => <SyncCell record={record} />,
  renderAction: (record) => record.syncState === 'error' && <RetryButton record={record} />,
};

export const SELECTION_COLUMN = {
  title: 'Selected',
  width: SYNC_COLUMN.width,
  renderCell: (record) => <SelectionCell record={record} />,
};
