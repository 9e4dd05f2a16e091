import {StyleSheet} from 'react-native';
import {formatNumber} from '../../domain/text/formatting';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Table} from './Table';
import {HeaderText} from './TableHeader';

function Count({rowLabel, columnLabel, count, weight, onPress}) {
  const label = `${columnLabel}: ${count}`;
  if (!onPress || count === 0) {
    return (
      <Text aria-label={label} weight={weight}>
        {formatNumber(count)}
      </Text>
    );
  }
  return (
    <Touchable label={`${rowLabel}, ${label}`} onPress={onPress} style={styles.button}>
      <Text weight={weight} color="primary" align="right">
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

function buildLabelColumn(title) {
  return {
    key: 'label',
    title,
    flex: 1,
    isRowHeader: true,
    header: (
      <Text variant="heading" style={styles.label}>
        {title}
      </Text>
    ),
    renderCell: ({label}) => <Text style={styles.label}>{label}</Text>,
  };
}

function buildCountColumn(title, columnIndex, onPressCount) {
  return {
    title,
    style: styles.countColumn,
    header: <HeaderText maxFontSizeMultiplier={1.1}>{title}</HeaderText>,
    renderCell: ({id, label, counts}) => (
      <Count
        rowLabel={label}
        columnLabel={title}
        count={counts[columnIndex]}
        weight={columnIndex === 0 ? 'semibold' : 'regular'}
        onPress={onPressCount && (() => onPressCount(id, columnIndex))}
      />
    ),
  };
}

/**
 * A Table of counts. Each of `rows` is `{key, label, counts}`, with one count per column label.
 * With `onPressCount(rowKey, columnIndex)`, each count above 0 is a button.
 */
export function CountTable({title, columnLabels, rows, onPressCount}) {
  const countColumns = columnLabels.map((label, index) => buildCountColumn(label, index, onPressCount));
  return (
    <Table
      label={title}
      columns={[buildLabelColumn(title), ...countColumns]}
      records={rows.map(({key, ...row}) => ({id: key, ...row}))}
      gap="xs"
      headerStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.lg, paddingBottom: SPACING.md},
  label: {flex: 1},
  countColumn: {minWidth: 68, justifyContent: 'flex-end'},
  button: {flexGrow: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md},
});
