import {createApi} from '@reduxjs/toolkit/query/react';
import {getErrorMessage, logError} from './ApiError';

const SERVER_DATA_TAG = 'ServerData';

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
 * effect at once. A successful mutation refetches every mounted query, so no screen has to list what it outdates.
 */
export const queryCache = createApi({
  reducerPath: 'queryCache',
  baseQuery: sendQuery,
  tagTypes: [SERVER_DATA_TAG],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    readResource: build.query({
      query: (request) => request,
      providesTags: [SERVER_DATA_TAG],
      onQueryStarted: removeRefusedData('readResource'),
    }),
    readPages: build.infiniteQuery({
      query: ({queryArg, pageParam}) => buildPageRequest(queryArg, pageParam),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor},
      providesTags: [SERVER_DATA_TAG],
      onQueryStarted: removeRefusedData('readPages'),
    }),
    writeResource: build.mutation({
      query: (request) => request,
      // A 403 can mean that the user has also lost access to what the screen shows.
      invalidatesTags: (_result, error) => (!error || error.status === 403 ? [SERVER_DATA_TAG] : []),
    }),
  }),
});

export const invalidateQueries = () => queryCache.util.invalidateTags([SERVER_DATA_TAG]);
