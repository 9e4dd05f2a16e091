import {StyleSheet} from 'react-native';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Text} from '../../../components/content/Text';
import {Stack} from '../../../components/layout/Layout';
import {Table} from '../../../components/tables/Table';
import {describeStanding} from '../../../domain/progress/roster';
import {formatCount} from '../../../domain/text/formatting';
import {SPACING} from '../../../theme/tokens';
import {FellowIdentity, PaceStatus, Streak} from './RosterCells';
import {SORT_OPTIONS} from './sortOptions';

const NO_STREAK = '–';

const renderCaseCount = ({figures}) => (
  <Text variant="caption" weight="medium" style={styles.caseCount}>
    {formatCount(figures.cases.total, 'case')}
  </Text>
);

const renderProgress = ({figures: {requirementPercent}}) => (
  <>
    <Stack fill>
      <ProgressBar fraction={requirementPercent / 100} />
    </Stack>
    <Text weight="semibold" style={styles.percent}>
      {requirementPercent}%
    </Text>
  </>
);

const renderPace = ({figures}) => (
  <Stack fill>
    <PaceStatus figures={figures} />
  </Stack>
);

const renderDailyStreak = ({isCurrent, figures}) =>
  isCurrent ? <Streak unit="day" count={figures.dailyStreak} /> : NO_STREAK;

const renderWeeklyStreak = ({isCurrent, figures}) =>
  isCurrent ? <Streak unit="week" count={figures.weeklyStreak} /> : NO_STREAK;

function buildColumns(today) {
  const renderName = (entry) => <FellowIdentity name={entry.name} subtitle={describeStanding(entry, today)} />;
  const columnsByKey = {
    name: {flex: 5, isRowHeader: true, renderCell: renderName},
    cases: {width: 80, renderCell: renderCaseCount},
    progress: {flex: 3, style: styles.progressColumn, renderCell: renderProgress},
    paceGap: {flex: 6, renderCell: renderPace},
    dailyStreak: {width: 94, renderCell: renderDailyStreak},
    weeklyStreak: {width: 110, renderCell: renderWeeklyStreak},
  };
  return SORT_OPTIONS.map(({key, label}) => ({key, title: label, ...columnsByKey[key]}));
}

/** The roster in the wide layout. A second press on a column's header reverses its order. */
export function RosterTable({entries, today, sort, onSort, onOpen}) {
  function sortByColumn(columnKey) {
    const reversedSort = {...sort, isDescending: !sort.isDescending};
    onSort(columnKey === sort.key ? reversedSort : SORT_OPTIONS.find(({key}) => key === columnKey));
  }

  return (
    <Table
      label="Fellows"
      columns={buildColumns(today)}
      records={entries}
      sort={sort}
      onSort={sortByColumn}
      onPressRow={onOpen}
      rowStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.lg},
  caseCount: {flexShrink: 1},
  progressColumn: {minWidth: 106},
  percent: {minWidth: 44},
});
