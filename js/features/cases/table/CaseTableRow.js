import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Row} from '../../../components/layout/Layout';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme/tokens';
import {buildSelectionProps, useRowSelection} from '../selection/rowSelection';

export function CaseTableHeader({columns}) {
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map(({label, style}) => (
        <Text key={label} variant="caption" weight="semibold" color="textMuted" style={style}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const Cells = memo(({record, columns, isCompact}) =>
  columns.map(({label, style, Cell}) => (
    <Row key={label} style={style}>
      {Cell && <Cell record={record} isCompact={isCompact} />}
    </Row>
  )),
);

/** Opens Case detail, or selects its case. The last column's action lies above the row, because a button must not contain another. */
export function CaseTableRow({record, columns, isCompact, ...props}) {
  const openScreen = useOpenScreen();
  const lastColumn = columns.at(-1);
  const {isSelected, toggleCase} = useRowSelection(record.id);
  const action = lastColumn.renderAction?.(record);
  return (
    <View>
      <Touchable
        {...props}
        onPress={() => openScreen('CaseDetail', {caseId: record.id})}
        {...buildSelectionProps(record.id, isSelected, toggleCase)}
        style={styles.row}>
        <Cells record={record} columns={columns} isCompact={isCompact} />
      </Touchable>
      {action && <Row style={[styles.action, lastColumn.style]}>{action}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  header: {minHeight: MIN_TOUCH_SIZE + SPACING.xs, paddingVertical: SPACING.xs},
  action: {position: 'absolute', top: 0, right: SPACING.lg, bottom: 0},
});
