import {useState} from 'react';

/** Shows `allItems`, which are in memory, `pageSize` at a time. The result has `items`, and suits NextPageButton. */
export function usePagedItems(allItems, {pageSize, firstPageSize = pageSize}) {
  const [itemLimit, setItemLimit] = useState(firstPageSize);
  const items = allItems.slice(0, itemLimit);
  return {
    items,
    remainingCount: allItems.length - items.length,
    loadNextPage: () => setItemLimit(items.length + pageSize),
  };
}
