import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';

/**
 * A Screen with `filters` above the list that `children(data)` renders from `query`.
 * The list scrolls by itself, so the screen scrolls only while it shows `emptyState` or an error.
 */
export function FilteredListScreen({query, filters, isEmpty, emptyState, skeleton, children, ...props}) {
  const isSettled = Boolean(query.currentData ?? query.error);
  return (
    <Screen width="list" isScrollable={isEmpty && isSettled} onRefresh={query.refetch} {...props}>
      {filters}
      <QueryContent query={query} skeleton={skeleton}>
        {isEmpty ? () => emptyState : children}
      </QueryContent>
    </Screen>
  );
}
