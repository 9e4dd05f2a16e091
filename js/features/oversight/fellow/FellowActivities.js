import {StyleSheet, View} from 'react-native';
import {useApiPages} from '../../../api/hooks';
import {EmptyState} from '../../../components/EmptyState';
import {Grid} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {StatTile} from '../../../components/StatTile';
import {Thumbnail} from '../../../components/Thumbnail';
import {ACTIVITY_LABELS, formatActivityCount} from '../../../domain/activities';
import {countCasesAndActivities} from '../../../domain/figures';
import {formatNumber} from '../../../domain/formatting';
import {useIsWideLayout} from '../../../theme/theme';
import {SPACING} from '../../../theme/tokens';
import {ACTIVITY_ICONS} from '../../activity/ActivityTile';
import {PagedDayList} from './PagedDayList';

const getDate = (group) => group.date;
const renderRow = ({type, count}) => (
  <ListRow leading={<Thumbnail icon={ACTIVITY_ICONS[type]} />} title={formatActivityCount(count, type)} />
);

function NoActivities() {
  return (
    <EmptyState
      isCompact
      icon="gesture-tap"
      title="No activities yet"
      message="Injections, lasers and talks appear here as this fellow logs them."
    />
  );
}

/** The same totals as the tiles of the fellow's Activity screen. */
function ActivityTotals({summary}) {
  return (
    <View style={styles.totals}>
      <Grid columnCount={useIsWideLayout() ? 4 : 2}>
        {Object.entries(ACTIVITY_LABELS).map(([type, label]) => (
          <StatTile key={type} label={label} value={formatNumber(countCasesAndActivities(summary, type).total)} />
        ))}
      </Grid>
    </View>
  );
}

export function FellowActivities({log: {fellow, summary}, today, onRefreshTotals}) {
  const query = useApiPages('/oversight/fellows/{fellowId}/activities', {path: {fellowId: fellow.id}});
  return (
    <PagedDayList
      query={query}
      today={today}
      getDate={getDate}
      renderRow={renderRow}
      // No row is focusable, so the keyboard needs the list itself in order to scroll.
      tabIndex={0}
      ListHeaderComponent={<ActivityTotals summary={summary} />}
      ListEmptyComponent={NoActivities}
      onRefresh={() => Promise.all([query.refetch(), onRefreshTotals()])}
    />
  );
}

const styles = StyleSheet.create({totals: {paddingBottom: SPACING.md}});
