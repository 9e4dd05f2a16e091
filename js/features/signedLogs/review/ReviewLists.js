import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {CaseRow} from '../../../components/cases/CaseRow';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {DayGroupedList} from '../../../components/lists/DayGroupedList';
import {ListRow} from '../../../components/lists/ListRow';
import {EmptyState} from '../../../components/status/EmptyState';
import {formatActivityCount, formatActivityDetails, groupActivities} from '../../../domain/activities/activities';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {listJoinedCases} from '../../../domain/documents/logRecords';
import {joinDetails} from '../../../domain/text/formatting';
import {CASE_ROLE_LABELS} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {ACTIVITY_ICONS} from '../../activity/ActivityTile';

const getGroupDate = (group) => group.date;

const renderCase = (record) => (
  <CaseRow
    record={record}
    procedure={record.procedure}
    subtitle={joinDetails(CASE_ROLE_LABELS[record.role], record.attendingName, record.locationName)}
    subtitleLineCount={3}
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

export function ReviewCases({review: {snapshot}}) {
  const cases = useMemo(() => listJoinedCases(snapshot.records), [snapshot]);
  return <RecordList items={cases} getDate={getSurgeryDate} renderRow={renderCase} emptyTitle="No cases" />;
}

export function ReviewActivities({review: {snapshot}}) {
  const groups = useMemo(() => groupActivities(snapshot.records.activities), [snapshot]);
  return (
    <RecordList items={groups} getDate={getGroupDate} renderRow={renderActivityGroup} emptyTitle="No activities" />
  );
}
