import {useMemo} from 'react';
import {queryCache} from './queryCache';

/**
 * GETs `path`. Pass the result to QueryContent, which renders its loading and error states.
 *
 * @template {keyof import('./types').Paths} Path
 * @param {Path} path
 * @param {import('./types').Paths[Path]['get']['parameters']} [params] `{path, query}` values.
 * @param {{isAnonymous?: boolean, skip?: boolean, pollingInterval?: number}} [options]
 * @returns {{currentData?: import('./types').GetResponse<Path>, error?: object, isFetching: boolean, refetch: Function}}
 */
export function useApiQuery(path, params, {isAnonymous, ...options} = {}) {
  return queryCache.useReadResourceQuery({path, params, isAnonymous}, options);
}

/**
 * GETs a list whose endpoint takes `cursor` and returns `{items, nextCursor}`.
 * The result also has `items`, from all loaded pages, and `loadNextPage`, for a list's onEndReached.
 * With `body`, it POSTs `body` and the cursor instead, which keeps search text out of URLs and proxy logs.
 *
 * @param {keyof import('./types').Paths} path
 */
export function useApiPages(path, params, {body, ...options} = {}) {
  const query = queryCache.useReadPagesInfiniteQuery({path, params, body}, options);
  const items = useMemo(() => query.currentData?.pages.flatMap((page) => page.items) ?? [], [query.currentData]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {...query, items, loadNextPage};
}
