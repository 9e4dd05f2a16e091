import {useApiPages} from '../api/hooks';
import {useBackgroundValue} from '../components/hooks/useBackgroundValue';
import {useUnreadAnnouncements} from '../features/announcements/useUnreadAnnouncements';
import {useUnreadCount} from '../features/notifications/useUnreadCount';

/** Returns the number of new entries by the name of the menu item. Each query is shared with the item's screen. */
export function useUnreadCounts(menuItems) {
  // The requests wait until the first screen has rendered.
  const skip = useBackgroundValue(false, true);
  const notificationCount = useUnreadCount({skip});
  const {announcement, whatsNew} = useUnreadAnnouncements({skip});
  const inboxQuery = useApiPages('/feedback/inbox', undefined, {skip: !menuItems.some(({name}) => name === 'Inbox')});
  return {More: notificationCount + announcement + whatsNew, Inbox: inboxQuery.currentData?.pages[0].totalCount};
}
