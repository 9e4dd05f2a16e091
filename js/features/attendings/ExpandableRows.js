import {RowGroup} from '../../components/layout/Card';
import {NextPageButton} from '../../components/lists/NextPageButton';
import {usePagedItems} from '../../components/lists/usePagedItems';

const PAGE_SIZES = {firstPageSize: 5, pageSize: 50};

/** A RowGroup that starts with the first few `items`. If `totalCount` exceeds them, `onLoadMore` fetches the rest. */
export function ExpandableRows({items, totalCount = items.length, renderRow, onLoadMore}) {
  const pages = usePagedItems(items, PAGE_SIZES);

  function loadNextPage() {
    pages.loadNextPage();
    onLoadMore?.();
  }

  return (
    <>
      <RowGroup>{pages.items.map(renderRow)}</RowGroup>
      <NextPageButton pages={{remainingCount: totalCount - pages.items.length, loadNextPage}} />
    </>
  );
}
