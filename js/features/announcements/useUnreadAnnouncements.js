import {useApiQuery} from '../../api/hooks';

const NO_UNREAD = {announcement: 0, whatsNew: 0};

export function useUnreadAnnouncements(options) {
  return useApiQuery('/announcements/unread', undefined, options).currentData ?? NO_UNREAD;
}
