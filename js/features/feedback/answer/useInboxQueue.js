import {useEffect, useState} from 'react';
import {useApiPages} from '../../../api/hooks';

/**
 * Steps through the inbox, starting at `firstRequestId`. `request` stays the same until `openNextRequest` is called,
 * even if a refetch drops it, so that a typed comment is never lost. It is undefined when there is none to show.
 * Each request opens only after a refetch, because a cached row can be withdrawn or its case deleted.
 */
export function useInboxQueue(firstRequestId) {
  const query = useApiPages('/feedback/inbox');
  const [closedIds, setClosedIds] = useState([]);
  const [request, setRequest] = useState();
  const [checkedPosition, setCheckedPosition] = useState(0);
  const position = closedIds.length + 1;
  const isChecked = checkedPosition === position;
  const {refetch} = query;
  useEffect(() => {
    refetch().then(() => setCheckedPosition(position));
  }, [refetch, position]);

  const openRequests = query.items.filter(({id}) => !closedIds.includes(id));
  const nextRequest = closedIds.length === 0 ? openRequests.find(({id}) => id === firstRequestId) : openRequests[0];
  if (!request && nextRequest && isChecked && !query.isFetching && !query.error) {
    setRequest(nextRequest);
  }

  const isInLaterPage = !request && isChecked && query.hasNextPage && !query.error;
  useEffect(() => {
    if (isInLaterPage) {
      query.loadNextPage();
    }
  });

  const isRechecking = query.isFetching && Boolean(nextRequest || query.error);
  const unloadedCount = (query.currentData?.pages[0].totalCount ?? 0) - query.items.length;
  return {
    query,
    request,
    position,
    totalCount: position + openRequests.filter(({id}) => id !== request?.id).length + unloadedCount,
    isLoading: !isChecked || isRechecking || isInLaterPage,
    openNextRequest() {
      setClosedIds([...closedIds, request.id]);
      setRequest(undefined);
    },
  };
}
