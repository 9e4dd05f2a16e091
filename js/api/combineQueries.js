/** Presents several query results to QueryContent as one, whose data is the array of their data. */
export function combineQueries(...queries) {
  const data = queries.map((query) => query.currentData);
  return {
    currentData: data.includes(undefined) ? undefined : data,
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
