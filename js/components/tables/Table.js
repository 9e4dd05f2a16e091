import {View} from 'react-native';
import {RowGroup} from '../layout/Card';
import {useSizedColumns} from './columns';
import {TableHeader} from './TableHeader';
import {TableRow} from './TableRow';
import {useRovingFocus} from './useRovingFocus';

/**
 * A table of a few `records`, which have an `id`. VirtualTable is for many.
 *
 * @param {object} props
 * @param {import('./columns').Column[]} props.columns
 * @param {string} [props.gap] The name of the spacing token between columns.
 * @param {{key: string, isDescending: boolean}} [props.sort] The order of `records`.
 * @param {(columnKey: string) => void} [props.onSort] Makes each header a button.
 * @param {(record: object) => void} [props.onPressRow]
 * @param {import('react').ComponentType} [props.Container] Lays out the rows. By default it is a card with dividers.
 */
export function Table({
  label,
  columns,
  records,
  gap,
  sort,
  onSort,
  onPressRow,
  Container = RowGroup,
  headerStyle,
  rowStyle,
}) {
  const sizedColumns = useSizedColumns(columns);
  const {getRowProps} = useRovingFocus(records.length);
  return (
    <View role={onPressRow ? 'grid' : 'table'} aria-label={label}>
      <Container>
        <TableHeader columns={sizedColumns} gap={gap} sort={sort} onSort={onSort} style={headerStyle} />
        {records.map((record, index) => (
          <TableRow
            key={record.id}
            record={record}
            columns={sizedColumns}
            gap={gap}
            style={rowStyle}
            {...(onPressRow && getRowProps(index, () => onPressRow(record)))}
          />
        ))}
      </Container>
    </View>
  );
}
