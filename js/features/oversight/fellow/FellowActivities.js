import {combineQueries} from '../../../api/combineQueries';
import {useApiPages} from '../../../api/hooks';
import {StatTile} from '../../../components/charts/StatTile';
import {Thumbnail} from '../../../components/content/Thumbnail';
import {Grid} from '../../../components/layout/Layout';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {ACTIVITY_LABELS, formatActivityCount} from '../../../domain/activities/activities';
import {countCasesAndActivities} from '../../../domain/progress/figures';
import {formatNumber} from '../../../domain/text/formatting';
import {ACTIVITY_ICONS} from '../../activity/ActivityTile';

const getDate = (group) => group.date;
const renderRow = ({type, count}) => (
  <ListRow leading={<Thumbnail icon={ACTIVITY_ICONS[type]} />} title={formatActivityCount(count, type)} />
);

function NoActivities() {
  return (
    <EmptyState
      icon="gesture-tap"
      title="No activities yet"
      message="Injections, lasers and talks appear here as this fellow logs them."
    />
  );
}

/** The same totals as the tiles of the fellow's Activity screen. */
function ActivityTotals({summary}) {
  return (
    <Grid columnCount={2}>
      {Object.entries(ACTIVITY_LABELS).map(([type, label]) => (
        <StatTile key={type} label={label} value={formatNumber(countCasesAndActivities(summary, type).total)} />
      ))}
    </Grid>
  );
}

/** A fellow's activities by day. `overviewQuery` has loaded. */
export function FellowActivities({overviewQuery}) {
  const {log, today} = overviewQuery.currentData;
  const activitiesQuery = useApiPages('/oversight/fellows/{fellowId}/activities', {path: {fellowId: log.fellow.id}});
  return (
    <PagedDayList
      listQuery={activitiesQuery}
      query={combineQueries(activitiesQuery, overviewQuery)}
      today={today}
      getDate={getDate}
      renderRow={renderRow}
      renderSummary={() => <ActivityTotals summary={log.summary} />}
      emptyState={<NoActivities />}
    />
  );
}
