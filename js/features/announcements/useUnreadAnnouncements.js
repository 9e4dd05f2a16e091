import {useApiQuery} from '../../api/hooks';

const NO_UNREAD = {announcement: 0, whatsNew: 0};

export function useUnreadAnnouncements() {
  return useApiQuery('/announcements/unread').currentData ?? NO_UNREAD;
}
