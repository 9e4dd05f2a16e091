import {createApi} from '@reduxjs/toolkit/query/react';
import {getErrorMessage, logError} from './ApiError';

const SERVER_DATA_TAG = 'ServerData';

export const getQueryId = (request) => JSON.stringify(request);
const buildTag = (queryId) => ({type: SERVER_DATA_TAG, id: queryId});
const listQueryTags = (_result, _error, request) => [buildTag(getQueryId(request))];

async function sendQuery({method = 'GET', path, params, body, isAnonymous}, {type, extra: {apiClient}}) {
  const sendRequest = isAnonymous ? apiClient.sendAnonymousRequest : apiClient.sendRequest;
  const sendWithOptions = (options) => sendRequest(method, path, options);
  try {
    const response =
      type === 'mutation'
        ? apiClient.runWrite({method, path, params, body}, sendWithOptions)
        : sendWithOptions({params, body});
    return {data: await response};
  } catch (error) {
    logError(error);
    const {status = 0, code, field} = error;
    return {error: {status, code, field, message: getErrorMessage(error)}};
  }
}

/** RTK Query keeps the latest data through an error, so a screen could still show what the user may no longer read. */
const removeRefusedData =
  (endpointName) =>
  async (request, {dispatch, queryFulfilled}) => {
    try {
      await queryFulfilled;
    } catch ({error}) {
      if (error.status === 403 || error.status === 404) {
        dispatch(queryCache.util.patchQueryData(endpointName, request, [{op: 'replace', path: [], value: undefined}]));
      }
    }
  };

function buildPageRequest({path, params, body}, cursor) {
  if (body) {
    return {method: 'POST', path, params, body: {...body, cursor}};
  }
  return {path, params: {...params, query: {...params?.query, cursor}}};
}

/**
 * The in-memory cache of everything that does not go through sync. It is never persisted, so lost access takes
 * effect at once. A successful mutation invalidates every query, so no screen has to list what it outdates.
 */
export const queryCache = createApi({
  reducerPath: 'queryCache',
  baseQuery: sendQuery,
  tagTypes: [SERVER_DATA_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    readResource: build.query({
      query: (request) => request,
      providesTags: listQueryTags,
      onQueryStarted: removeRefusedData('readResource'),
    }),
    readPages: build.infiniteQuery({
      query: ({queryArg, pageParam}) => buildPageRequest(queryArg, pageParam),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor},
      providesTags: listQueryTags,
      onQueryStarted: removeRefusedData('readPages'),
    }),
    writeResource: build.mutation({
      query: (request) => request,
      // A 403 can mean that the user has also lost access to what the screen shows.
      invalidatesTags: (_result, error) => (error?.status === 403 ? [SERVER_DATA_TAG] : []),
      // The mutation's caller handles a rejection.
      onQueryStarted: (_request, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          () => dispatch(invalidateQueries()),
          () => {},
        ),
    }),
  }),
});

export const invalidateQueryIds = (queryIds) => queryCache.util.invalidateTags(queryIds.map(buildTag));

/** Refetches the visible queries and discards the unused ones. A hidden screen refetches when it is shown. */
export const invalidateQueries =
  () =>
  (dispatch, getState, {queryReaders}) => {
    const queryIds = Object.values(getState().queryCache.queries).map((query) => getQueryId(query.originalArgs));
    const hiddenIds = queryIds.filter(queryReaders.isHidden);
    hiddenIds.forEach(queryReaders.markOutdated);
    dispatch(invalidateQueryIds(queryIds.filter((queryId) => !hiddenIds.includes(queryId))));
  };
