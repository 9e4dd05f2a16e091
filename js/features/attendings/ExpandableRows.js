import {useState} from 'react';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {formatNumber} from '../../domain/text/formatting';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 50;

/** A RowGroup that starts with the first few `items`. If `totalCount` exceeds them, `onLoadMore` fetches the rest. */
export function ExpandableRows({items, totalCount = items.length, renderRow, onLoadMore}) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const visibleItems = items.slice(0, rowLimit);
  const hiddenCount = totalCount - visibleItems.length;

  function showMoreRows() {
    setRowLimit(visibleItems.length + ROW_COUNT_STEP);
    onLoadMore?.();
  }

  return (
    <RowGroup>
      {visibleItems.map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          icon="chevron-down"
          title={`Show more (${formatNumber(hiddenCount)})`}
          color="primary"
          trailing={null}
          onPress={showMoreRows}
        />
      )}
    </RowGroup>
  );
}
