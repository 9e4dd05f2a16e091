import {createApi} from '@reduxjs/toolkit/query/react';

const SERVER_DATA_TAG = 'ServerData';

async function sendQuery({method = 'GET', path, params, body, isAnonymous}, {extra: {apiClient}}) {
  const sendRequest = isAnonymous ? apiClient.sendAnonymousRequest : apiClient.sendRequest;
  try {
    return {data: await sendRequest(method, path, {params, body})};
  } catch ({status, code, message, field}) {
    return {error: {status, code, message, field}};
  }
}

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
    readResource: build.query({query: (request) => request, providesTags: [SERVER_DATA_TAG]}),
    readPages: build.infiniteQuery({
      query: ({queryArg, pageParam}) => buildPageRequest(queryArg, pageParam),
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor},
      providesTags: [SERVER_DATA_TAG],
    }),
    writeResource: build.mutation({
      query: (request) => request,
      invalidatesTags: (_result, error) => (error ? [] : [SERVER_DATA_TAG]),
    }),
  }),
});

export const invalidateQueries = () => queryCache.util.invalidateTags([SERVER_DATA_TAG]);
