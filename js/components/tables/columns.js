import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

/**
 * @typedef {object} Column
 * @property {string} title
 * @property {string} [key] Required if the table sorts, or if titles can repeat.
 * @property {number} [width] The width at the default text size.
 * @property {number} [flex] The share of the remaining width.
 * @property {object} [style] Further style of the header and of each cell.
 * @property {boolean} [isRowHeader] Whether the cell names its row.
 * @property {import('react').ReactNode} [header] Replaces the text of `title`.
 * @property {(record: object) => import('react').ReactNode} [renderCell] A string is drawn as muted text.
 * @property {(record: object) => import('react').ReactNode} [renderAction] A control in the last column of a
 *   pressable row.
 */

/** Returns `columns`, each with a `key` and its complete `style`. */
export function useSizedColumns(columns) {
  const {fontScale} = useWindowDimensions();
  return useMemo(
    () =>
      columns.map(({width, flex, style, ...column}) => ({
        key: column.title,
        ...column,
        style: [width ? {width: width * fontScale} : {flex}, style],
      })),
    [columns, fontScale],
  );
}
