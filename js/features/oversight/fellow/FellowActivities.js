import {useMemo} from 'react';
import {StatTile} from '../../../components/charts/StatTile';
import {Text} from '../../../components/content/Text';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {FilterPill} from '../../../components/controls/FilterPill';
import {Grid, Row} from '../../../components/layout/Layout';
import {DayGroupedList} from '../../../components/lists/DayGroupedList';
import {ListRow} from '../../../components/lists/ListRow';
import {SummarizedDayList} from '../../../components/lists/SummarizedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {ACTIVITY_LABELS, formatActivityCount} from '../../../domain/activities/activities';
import {sumBy} from '../../../domain/collections';
import {countCasesAndActivities} from '../../../domain/progress/figures';
import {formatCount, formatNumber} from '../../../domain/text/formatting';
import {listOptions} from '../../../domain/text/labels';
import {ACTIVITY_ICONS} from '../../activity/ActivityTile';
import {countActivitiesByDay} from './activityCounts';

const TYPE_OPTIONS = listOptions(ACTIVITY_LABELS);

const getDate = (group) => group.date;
const renderRow = ({type, count}) => (
  <ListRow leading={<Thumbnail icon={ACTIVITY_ICONS[type]} />} title={formatActivityCount(count, type)} />
);

export const hasActivities = (history) => history.activities.length > 0;

function NoActivities({type}) {
  return (
    <EmptyState
      isCompact={Boolean(type)}
      icon={ACTIVITY_ICONS[type] ?? 'gesture-tap'}
      title={`No ${ACTIVITY_LABELS[type]?.toLowerCase() ?? 'activities'} yet`}
      message="Activities appear here as this fellow logs them."
    />
  );
}

/** The same totals as the tiles of the fellow's Activity screen. */
function ActivityTotals({summary}) {
  return (
    <>
      <Grid columnCount={2}>
        {Object.entries(ACTIVITY_LABELS).map(([type, label]) => (
          <StatTile key={type} label={label} value={formatNumber(countCasesAndActivities(summary, type).total)} />
        ))}
      </Grid>
      <Text variant="caption" color="textMuted">
        Injections and lasers include those logged as cases.
      </Text>
    </>
  );
}

/** A fellow's activities of `type` by day. A null `type` lists every type, with the totals. */
export function FellowActivities({overview: {log, history, today}, type, onChangeType, onRefresh}) {
  const groups = useMemo(() => countActivitiesByDay(history, type), [history, type]);
  if (!hasActivities(history)) {
    return <NoActivities />;
  }
  const activityCount = sumBy(groups, ({count}) => count);
  const listProps = {items: groups, today, getDate, renderRow, onRefresh, tabIndex: 0};
  return (
    <>
      <Row wrap spread>
        <FilterPill label="Type" options={TYPE_OPTIONS} value={type} onChange={onChangeType} />
        <Text role="status" variant="caption" color="textMuted">
          {formatCount(activityCount, 'activity', 'activities')}
        </Text>
      </Row>
      {type ? (
        <DayGroupedList key={type} {...listProps} ListEmptyComponent={<NoActivities type={type} />} />
      ) : (
        <SummarizedDayList {...listProps} summary={<ActivityTotals summary={log.summary} />} />
      )}
    </>
  );
}
