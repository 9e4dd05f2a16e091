import {useApiQuery} from '../../api/hooks';

/** Returns 0 until the count has loaded. */
export function useUnreadCount(options) {
  return useApiQuery('/notifications/unread-count', undefined, options).currentData?.unreadCount ?? 0;
}
