import {useApiQuery} from '../../api/hooks';

/** Returns 0 until the count has loaded. */
export function useUnreadCount() {
  return useApiQuery('/notifications/unread-count').currentData?.unreadCount ?? 0;
}
