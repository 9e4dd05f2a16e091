import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {DATE_COLUMN, ProcedureCell, ROLE_COLUMN} from '../../../components/cases/caseColumns';
import {CaseRow} from '../../../components/cases/CaseRow';
import {CaseSheet} from '../../../components/cases/CaseSheet';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {DayGroupedList} from '../../../components/lists/DayGroupedList';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/status/EmptyState';
import {TitleCell} from '../../../components/tables/TitleCell';
import {VirtualTable} from '../../../components/tables/VirtualTable';
import {formatActivityCount, formatActivityDetails, groupActivities} from '../../../domain/activities/activities';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {listJoinedCases} from '../../../domain/documents/logRecords';
import {joinDetails} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {useIsStaffTableLayout} from '../../../theme/layout';
import {ACTIVITY_ICONS} from '../../activity/ActivityTile';

const CASE_COLUMNS = [
  DATE_COLUMN,
  {
    title: 'Procedure',
    flex: 2,
    renderCell: (record) => <ProcedureCell hasThumbnail record={record} procedure={record.procedure} />,
  },
  ROLE_COLUMN,
  {title: 'Attending', flex: 1, renderCell: ({attendingName}) => <TitleCell title={attendingName} weight="regular" />},
  {title: 'Location', flex: 1, renderCell: ({locationName}) => <TitleCell title={locationName} weight="regular" />},
];

const getGroupDate = (group) => group.date;

const renderCase = (record) => (
  <CaseRow
    record={record}
    procedure={record.procedure}
    subtitle={`${joinDetails(CASE_ROLE_LABELS[record.role], record.attendingName)}\n${record.locationName}`}
    subtitleLineCount={4}
  />
);

const renderActivityGroup = (group) => (
  <ListRow
    leading={<Thumbnail icon={ACTIVITY_ICONS[group.type]} />}
    title={formatActivityCount(group.records.length, group.type)}
    subtitle={formatActivityDetails(group)}
  />
);

function RecordList({emptyTitle, ...props}) {
  const today = useSelector(selectToday);
  return props.items.length > 0 ? (
    <DayGroupedList {...props} today={today} tabIndex={0} />
  ) : (
    <EmptyState isCompact icon="notebook-outline" title={emptyTitle} message="None were logged in this period." />
  );
}

function CaseTable({cases, fellowName}) {
  const today = useSelector(selectToday);
  const [openCase, setOpenCase] = useState(null);
  return (
    <>
      <VirtualTable label="Cases" columns={CASE_COLUMNS} records={cases} onPressRow={setOpenCase} />
      {openCase && <CaseSheet record={{...openCase, fellowName}} today={today} onDismiss={() => setOpenCase(null)} />}
    </>
  );
}

export function ReviewCases({review: {snapshot}}) {
  const isTable = useIsStaffTableLayout();
  const cases = useMemo(() => listJoinedCases(snapshot.records), [snapshot]);
  if (isTable && cases.length > 0) {
    return <CaseTable cases={cases} fellowName={snapshot.fellowName} />;
  }
  return <RecordList items={cases} getDate={getSurgeryDate} renderRow={renderCase} emptyTitle="No cases" />;
}

export function ReviewActivities({review: {snapshot}}) {
  const groups = useMemo(() => groupActivities(snapshot.records.activities), [snapshot]);
  return (
    <RecordList items={groups} getDate={getGroupDate} renderRow={renderActivityGroup} emptyTitle="No activities" />
  );
}
