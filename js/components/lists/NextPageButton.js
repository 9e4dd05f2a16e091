import {formatNumber} from '../../domain/text/formatting';
import {Button} from '../controls/Button';

/** The paging control of a list that is not virtualized. `pages` is a useApiPages or usePagedItems result. */
export function NextPageButton({pages}) {
  const {remainingCount, hasNextPage = remainingCount > 0, isFetchingNextPage, loadNextPage} = pages;
  const label = remainingCount ? `Show more (${formatNumber(remainingCount)} left)` : 'Show more';
  return (
    hasNextPage && (
      <Button isCompact label={label} variant="subtle" isLoading={isFetchingNextPage} onPress={loadNextPage} />
    )
  );
}
