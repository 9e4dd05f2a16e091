import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../state/services';
import {SPACING} from '../../theme/tokens';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';

function CellContent({content}) {
  return typeof content === 'string' ? (
    <Text color="textMuted" style={styles.text}>
      {content}
    </Text>
  ) : (
    content
  );
}

const Cells = memo(({record, columns}) =>
  columns.map(({key, style, isRowHeader, renderCell}) => (
    <View key={key} role={isRowHeader ? 'rowheader' : 'cell'} style={[styles.cell, style]}>
      <CellContent content={renderCell?.(record)} />
    </View>
  )),
);

/** VoiceOver and TalkBack ignore table roles in an app, so there a pressable row is a button or a checkbox. */
function getRoleProps(clientType, isSelected) {
  if (clientType === 'web') {
    return {role: 'row', 'aria-selected': isSelected};
  }
  return isSelected === undefined ? {role: 'button'} : {role: 'checkbox', 'aria-checked': isSelected};
}

/** `columns` is a useSizedColumns result. `note` spans the row below its cells. Other props go to Touchable. */
export function TableRow({record, columns, gap = 'md', note, isSelected, style, ...props}) {
  const {clientType} = useServices();
  const rowStyle = [styles.row, {columnGap: SPACING[gap]}, note && styles.wrap, style];
  const content = (
    <>
      <Cells record={record} columns={columns} />
      {note && (
        <View role="cell" style={styles.note}>
          {note}
        </View>
      )}
    </>
  );
  if (!props.onPress) {
    return (
      <View role="row" style={rowStyle}>
        {content}
      </View>
    );
  }
  // The action lies above the row, because a button must not contain another.
  const lastColumn = columns.at(-1);
  const action = lastColumn.renderAction?.(record);
  return (
    <View>
      <Touchable {...props} {...getRoleProps(clientType, isSelected)} style={rowStyle}>
        {content}
      </Touchable>
      {action && <View style={[styles.cell, styles.action, lastColumn.style]}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  wrap: {flexWrap: 'wrap', rowGap: SPACING.xs},
  cell: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
  note: {width: '100%', gap: SPACING.xs},
  action: {position: 'absolute', top: 0, right: SPACING.lg, bottom: 0},
});
