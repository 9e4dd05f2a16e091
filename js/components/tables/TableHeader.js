import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {Touchable} from '../controls/Touchable';
import {Row} from '../layout/Layout';

const HEADER_HEIGHT = MIN_TOUCH_SIZE + SPACING.xs;

export function HeaderText(props) {
  return <Text variant="caption" weight="semibold" color="textMuted" style={styles.text} {...props} />;
}

function SortableHeaderCell({column: {key, title, style}, sort, onSort}) {
  const isSorted = key === sort.key;
  const direction = sort.isDescending ? 'descending' : 'ascending';
  return (
    <Row role="columnheader" aria-sort={isSorted ? direction : undefined} style={style}>
      <Touchable
        label={isSorted ? `${title}, sorted ${direction}` : `Sort by ${title}`}
        onPress={() => onSort(key)}
        style={styles.sortButton}>
        <HeaderText color={isSorted ? 'primary' : 'textMuted'}>{title}</HeaderText>
        {isSorted && <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={14} />}
      </Touchable>
    </Row>
  );
}

function HeaderCell({column: {title, header, style}}) {
  return (
    <Row role="columnheader" style={style}>
      {header ?? <HeaderText>{title}</HeaderText>}
    </Row>
  );
}

/** `columns` is a useSizedColumns result. */
export function TableHeader({columns, gap = 'md', sort, onSort, style}) {
  const Cell = onSort ? SortableHeaderCell : HeaderCell;
  return (
    <Row role="row" aria-rowindex={1} gap={gap} style={[styles.row, style]}>
      {columns.map((column) => (
        <Cell key={column.key} column={column} sort={sort} onSort={onSort} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.lg},
  sortButton: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: HEADER_HEIGHT},
  text: {flexShrink: 1},
});
