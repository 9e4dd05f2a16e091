import {useId, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {RowGroupItem} from '../layout/Card';
import {Stack} from '../layout/Layout';
import {VirtualList} from '../lists/VirtualList';
import {useSizedColumns} from './columns';
import {TableHeader} from './TableHeader';
import {TableRow} from './TableRow';
import {useRovingFocus} from './useRovingFocus';

// More than the list renders on either side of a visible row.
const NEARBY_ROW_COUNT = 60;
// aria-rowindex starts at 1, which is the header.
const FIRST_ROW_NUMBER = 2;

function listNearbyIndexes(index, rowCount) {
  const startIndex = Math.max(index - NEARBY_ROW_COUNT, 0);
  const endIndex = Math.min(index + NEARBY_ROW_COUNT, rowCount);
  return Array.from({length: endIndex - startIndex}, (_, offset) => startIndex + offset);
}

/**
 * A Table of pressable rows that renders only the visible ones. It belongs in a Screen with `isScrollable={false}`.
 * Other props go to VirtualList.
 *
 * @param {object} props
 * @param {import('./columns').Column[]} props.columns The cells render again when this array changes.
 * @param {Set<string>} [props.selectedIds] Makes the rows selectable.
 * @param {(record: object) => import('react').ReactNode} [props.renderNote] Returns content for below a row's cells.
 * @param {import('react').ReactNode} [props.intro] Precedes the header, which then scrolls with it.
 */
export function VirtualTable({
  ref,
  label,
  columns,
  records,
  gap,
  intro,
  selectedIds,
  renderNote,
  onPressRow,
  onLongPressRow,
  ...props
}) {
  const tableId = useId();
  const listRef = useRef(null);
  const sizedColumns = useSizedColumns(columns);
  const {tabStopIndex, listProps, getRowProps} = useRovingFocus(records.length, listRef);
  const getRowId = (index) => `${tableId}${index}`;
  useImperativeHandle(ref, () => listRef.current);

  const renderItem = ({item, index}) => (
    <RowGroupItem isLast={index === records.length - 1}>
      <TableRow
        id={getRowId(index)}
        aria-rowindex={index + FIRST_ROW_NUMBER}
        record={item}
        columns={sizedColumns}
        gap={gap}
        note={renderNote?.(item)}
        isSelected={selectedIds?.has(item.id)}
        onLongPress={onLongPressRow && (() => onLongPressRow(item))}
        {...getRowProps(index, () => onPressRow(item))}
      />
    </RowGroupItem>
  );
  // The list holds other content too, and recycles its rows in any order, so `aria-owns` names the grid's rows.
  const header = records.length > 0 && (
    <View
      role="grid"
      aria-label={label}
      aria-multiselectable={Boolean(selectedIds)}
      aria-rowcount={records.length + 1}
      aria-owns={listNearbyIndexes(tabStopIndex, records.length).map(getRowId).join(' ')}>
      <RowGroupItem isFirst>
        <TableHeader columns={sizedColumns} gap={gap} />
      </RowGroupItem>
    </View>
  );
  const scrollingHeader = intro && (
    <>
      {intro}
      {header}
    </>
  );
  return (
    <Stack fill gap="none">
      {!intro && header}
      <VirtualList
        ref={listRef}
        data={records}
        renderItem={renderItem}
        ListHeaderComponent={scrollingHeader}
        bottomSpace={SPACING.xl}
        {...listProps}
        {...props}
      />
    </Stack>
  );
}
