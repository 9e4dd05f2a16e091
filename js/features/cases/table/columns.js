import {useSelector} from 'react-redux';
import {GroupThumbnail} from '../../../components/cases/GroupThumbnail';
import {RoleBadge} from '../../../components/cases/RoleBadge';
import {LevelBars} from '../../../components/charts/LevelBars';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Row, Stack} from '../../../components/layout/Layout';
import {parseDate} from '../../../domain/calendar/dates';
import {describeOperation} from '../../../domain/operations/steps';
import {formatDate} from '../../../domain/text/formatting';
import {selectLocationsById} from '../../../sync/accountSelectors';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {SYNC_STATE_LABELS, SyncStateBadge} from '../../syncStatus/SyncStateBadge';
import {selectZwischLevel} from '../caseSelectors';
import {RetryButton} from '../RetryButton';
import {SelectionMark, useRowSelection} from '../selection/rowSelection';

/**
 * @typedef {object} Column
 * @property {string} label
 * @property {number} [width] The width at the default text size. A column without it has `flex`.
 * @property {number} [flex]
 * @property {boolean} [isOptional] Whether a compact table omits the column.
 * @property {import('react').ComponentType<{record: object, isCompact: boolean}>} [Cell]
 * @property {(record: object) => import('react').ReactNode} [renderAction] A control. Only the last column has one.
 */

function TitledText({title, subtitle, weight}) {
  return (
    <Stack fill gap="none">
      <Text weight={weight} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {subtitle}
      </Text>
    </Stack>
  );
}

function DateCell({record: {surgeryDate}}) {
  return <TitledText title={formatDate(surgeryDate)} subtitle={parseDate(surgeryDate).format('dddd')} />;
}

function ProcedureCell({record, isCompact}) {
  const getProcedure = useSelector(selectProcedureLookup);
  const procedure = getProcedure(record.procedureId);
  return (
    <Row fill gap="md">
      {!isCompact && <GroupThumbnail group={procedure.group} />}
      <TitledText title={describeOperation(procedure, record.stepKeys)} subtitle={record.diagnosis} weight="semibold" />
    </Row>
  );
}

function RoleCell({record}) {
  return <RoleBadge role={record.role} />;
}

function AttendingCell({record}) {
  const location = useSelector(selectLocationsById).get(record.locationId);
  return <TitledText title={record.attendingName} subtitle={location?.name} />;
}

function PatientCodeCell({record}) {
  return (
    <Text color="textMuted" numberOfLines={1}>
      {record.patientCode}
    </Text>
  );
}

function FeedbackCell({record}) {
  const level = useSelector((state) => selectZwischLevel(state, record.id));
  return level ? <LevelBars level={level} /> : null;
}

/** Nearly every case is synced, so that state is plain text, and the others stand out. */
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

/** @type {Column[]} */
export const CASE_COLUMNS = [
  {label: 'Date', width: 104, Cell: DateCell},
  {label: 'Procedure and diagnosis', flex: 4, Cell: ProcedureCell},
  {label: 'Role', width: 82, Cell: RoleCell},
  {label: 'Attending and location', flex: 3, Cell: AttendingCell},
  {label: 'Patient code', width: 112, isOptional: true, Cell: PatientCodeCell},
  {label: 'Feedback', width: 70, isOptional: true, Cell: FeedbackCell},
];

/** @type {Column} */
export const SYNC_COLUMN = {
  label: 'Sync',
  width: 92,
  Cell: SyncCell,
  renderAction: (record) => record.syncState === 'error' && <RetryButton record={record} />,
};

function SelectionCell({record}) {
  return <SelectionMark isSelected={useRowSelection(record.id).isSelected} />;
}

/** @type {Column} */
export const SELECTION_COLUMN = {label: 'Selected', width: SYNC_COLUMN.width, Cell: SelectionCell};
