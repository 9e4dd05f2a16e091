import {Button} from '../controls/Button';

/** Loads the next page of a useApiPages `query`, for a list that is not virtualized. */
export function NextPageButton({query}) {
  return (
    query.hasNextPage && (
      <Button
        isCompact
        label="Show more"
        variant="subtle"
        isLoading={query.isFetchingNextPage}
        onPress={query.loadNextPage}
      />
    )
  );
}
