import {useImperativeHandle, useMemo, useRef} from 'react';
import {useWindowDimensions} from 'react-native';
import {RowGroupItem} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {VirtualList} from '../../../components/lists/VirtualList';
import {SPACING} from '../../../theme/tokens';
import {CaseTableHeader, CaseTableRow} from './CaseTableRow';
import {CASE_COLUMNS} from './columns';
import {useRovingFocus} from './useRovingFocus';

const ALL_COLUMNS_MIN_WIDTH = 1180;

function listColumns(lastColumn, isCompact, fontScale) {
  return [...CASE_COLUMNS, lastColumn]
    .filter(({isOptional}) => !(isOptional && isCompact))
    .map(({width, flex, ...column}) => ({...column, style: width ? {width: width * fontScale} : {flex}}));
}

/**
 * The user's own `cases` in the wide layout, virtualized. It belongs in a Screen with `isScrollable={false}`.
 * `lastColumn` follows CASE_COLUMNS. Other props go to VirtualList.
 */
export function CaseTable({ref, cases, lastColumn, ...props}) {
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width / fontScale < ALL_COLUMNS_MIN_WIDTH;
  const columns = useMemo(() => listColumns(lastColumn, isCompact, fontScale), [lastColumn, isCompact, fontScale]);
  const listRef = useRef(null);
  const {listProps, getRowProps} = useRovingFocus(listRef, cases.length);
  useImperativeHandle(ref, () => listRef.current);

  const renderItem = ({item, index}) => (
    <RowGroupItem isLast={index === cases.length - 1}>
      <CaseTableRow record={item} columns={columns} isCompact={isCompact} {...getRowProps(index)} />
    </RowGroupItem>
  );
  return (
    <Stack fill gap="none">
      {cases.length > 0 && (
        <RowGroupItem isFirst>
          <CaseTableHeader columns={columns} />
        </RowGroupItem>
      )}
      <VirtualList
        ref={listRef}
        data={cases}
        renderItem={renderItem}
        bottomSpace={SPACING.xl}
        {...listProps}
        {...props}
      />
    </Stack>
  );
}
