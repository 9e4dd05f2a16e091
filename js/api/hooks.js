import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {getQueryId, queryCache} from './queryCache';

const addQueryReader =
  (queryId, navigation) =>
  (_dispatch, _getState, {queryReaders}) =>
    queryReaders.addReader(queryId, navigation);

function useQueryReader(request, {skip}) {
  const dispatch = useDispatch();
  const navigation = useContext(NavigationContext);
  const queryId = skip ? null : getQueryId(request);
  useEffect(() => dispatch(addQueryReader(queryId, navigation)), [dispatch, queryId, navigation]);
}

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
  const request = {path, params, isAnonymous};
  const query = queryCache.useReadResourceQuery(request, options);
  useQueryReader(request, options);
  return query;
}

/**
 * GETs a list whose endpoint takes `cursor` and returns `{items, nextCursor}`.
 * The result also has `items`, from all loaded pages, and `loadNextPage`, for a list's onEndReached.
 * With `body`, it POSTs `body` and the cursor instead, which keeps search text out of URLs and proxy logs.
 *
 * @param {keyof import('./types').Paths} path
 */
export function useApiPages(path, params, {body, ...options} = {}) {
  const request = {path, params, body};
  const query = queryCache.useReadPagesInfiniteQuery(request, options);
  useQueryReader(request, options);
  const items = useMemo(() => query.currentData?.pages.flatMap((page) => page.items) ?? [], [query.currentData]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return {...query, items, loadNextPage};
}
