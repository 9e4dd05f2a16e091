import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Icon} from '../../../components/content/Icon';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {RowGroup} from '../../../components/layout/Card';
import {Row, Stack} from '../../../components/layout/Layout';
import {describeStanding} from '../../../domain/progress/roster';
import {formatCount} from '../../../domain/text/formatting';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';
import {FellowIdentity, PaceStatus, Streak} from './RosterCells';
import {SORT_OPTIONS} from './sortOptions';

const NO_STREAK = <Text color="textMuted">–</Text>;

function SortHeader({option, sort, onSort}) {
  const isSorted = option.key === sort.key;
  const direction = sort.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      label={isSorted ? `${option.label}, sorted ${direction}` : `Sort by ${option.label}`}
      onPress={() => onSort(isSorted ? {...sort, isDescending: !sort.isDescending} : option)}
      style={[styles.header, columnStyles[option.key]]}>
      <Text variant="caption" weight="semibold" color={isSorted ? 'primary' : 'textMuted'} style={styles.headerLabel}>
        {option.label}
      </Text>
      {isSorted && <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={14} />}
    </Touchable>
  );
}

function RosterRow({entry, today, onOpen}) {
  const {cases, requirementPercent, dailyStreak, weeklyStreak} = entry.figures;
  return (
    <Touchable onPress={() => onOpen(entry)} style={[styles.row, styles.entryRow]}>
      <Row style={columnStyles.name}>
        <FellowIdentity name={entry.name} subtitle={describeStanding(entry, today)} />
      </Row>
      <Text variant="caption" weight="medium" style={columnStyles.cases}>
        {formatCount(cases.total, 'case')}
      </Text>
      <Row style={columnStyles.progress}>
        <Stack fill>
          <ProgressBar fraction={requirementPercent / 100} />
        </Stack>
        <Text weight="semibold" style={styles.percent}>
          {requirementPercent}%
        </Text>
      </Row>
      <View style={columnStyles.paceGap}>
        <PaceStatus figures={entry.figures} />
      </View>
      <View style={columnStyles.dailyStreak}>
        {entry.isCurrent ? <Streak unit="day" count={dailyStreak} /> : NO_STREAK}
      </View>
      <View style={columnStyles.weeklyStreak}>
        {entry.isCurrent ? <Streak unit="week" count={weeklyStreak} /> : NO_STREAK}
      </View>
    </Touchable>
  );
}

/** The roster in the wide layout. A second press on a column's header reverses its order. */
export function RosterTable({entries, today, sort, onSort, onOpen}) {
  return (
    <RowGroup>
      <View style={styles.row}>
        {SORT_OPTIONS.map((option) => (
          <SortHeader key={option.key} option={option} sort={sort} onSort={onSort} />
        ))}
      </View>
      {entries.map((entry) => (
        <RosterRow key={entry.id} entry={entry} today={today} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}

const columnStyles = StyleSheet.create({
  name: {flex: 5},
  cases: {width: 80},
  progress: {flex: 3, minWidth: 106},
  paceGap: {flex: 6},
  dailyStreak: {width: 94},
  weeklyStreak: {width: 110},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg},
  entryRow: {paddingVertical: SPACING.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE + SPACING.xs},
  headerLabel: {flexShrink: 1},
  percent: {minWidth: 44},
});
