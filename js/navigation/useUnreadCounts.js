import {useApiPages} from '../api/hooks';
import {useUnreadAnnouncements} from '../features/announcements/useUnreadAnnouncements';
import {useUnreadCount} from '../features/notifications/useUnreadCount';

/** Returns the number of new entries by the name of the menu item. Each query is shared with the item's screen. */
export function useUnreadCounts(menuItems) {
  const notificationCount = useUnreadCount();
  const {announcement, whatsNew} = useUnreadAnnouncements();
  const inboxQuery = useApiPages('/feedback/inbox', undefined, {skip: !menuItems.some(({name}) => name === 'Inbox')});
  return {More: notificationCount + announcement + whatsNew, Inbox: inboxQuery.currentData?.pages[0].totalCount};
}
