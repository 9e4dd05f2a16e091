import moment from 'moment';
import {Icon} from '../../components/content/Icon';
import {Thumbnail} from '../../components/content/Thumbnail';
import {ListRow} from '../../components/lists/ListRow';
import {NOTIFICATION_TYPES} from '../../domain/account/notificationTypes';
import {joinDetails} from '../../domain/text/formatting';

/** @param {{notification: import('../../api/types').Schemas['NotificationItem']}} props */
export function NotificationRow({notification: {id, type, title, body, screenPath, createdAt, readAt}, onOpen}) {
  const isUnread = readAt === null;
  return (
    <ListRow
      label={isUnread ? `Unread: ${title}` : title}
      leading={<Thumbnail icon={NOTIFICATION_TYPES[type].icon} tone={isUnread ? 'brand' : 'neutral'} />}
      title={title}
      subtitle={joinDetails(moment(createdAt).format('LT'), body)}
      color={isUnread ? 'text' : 'textMuted'}
      trailing={isUnread && <Icon name="circle" size={12} />}
      onPress={() => onOpen({screenPath, notificationId: isUnread ? id : undefined})}
    />
  );
}
