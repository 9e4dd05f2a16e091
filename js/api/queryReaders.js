/** Tracks the screens that read each query, and the queries whose refetch waits for one of them to be shown. */
export function createQueryReaders(invalidateQuery) {
  const readers = new Set();
  const outdatedIds = new Set();

  return {
    markOutdated: (queryId) => outdatedIds.add(queryId),

    /** Whether the query has readers, and all of them are hidden. */
    isHidden(queryId) {
      const ownReaders = Array.from(readers).filter((reader) => reader.queryId === queryId);
      return ownReaders.length > 0 && ownReaders.every(({navigation}) => navigation && !navigation.isFocused());
    },

    /** `navigation` is undefined outside a screen. Returns a function that removes the reader. */
    addReader(queryId, navigation) {
      const reader = {queryId, navigation};
      const invalidateIfOutdated = () => outdatedIds.delete(queryId) && invalidateQuery(queryId);
      const removeListener = navigation?.addListener('focus', invalidateIfOutdated);
      readers.add(reader);
      return () => {
        readers.delete(reader);
        removeListener?.();
        invalidateIfOutdated();
      };
    },
  };
}
