import moment from 'moment';
import {View} from 'react-native';
import {Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {Thumbnail} from '../../components/Thumbnail';
import {NOTIFICATION_TYPES} from '../../domain/notificationTypes';
import {createStyleHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';

/** @param {{notification: import('../../api/types').Schemas['NotificationItem']}} props */
export function NotificationRow({notification: {id, type, title, body, screenPath, createdAt, readAt}, onOpen}) {
  const styles = useStyles();
  const isUnread = readAt === null;
  const time = moment(createdAt).format('LT');
  const status = (
    <Stack gap="sm" style={styles.status}>
      <Text variant="small" weight={isUnread ? 'bold' : 'regular'} color={isUnread ? 'primary' : 'textMuted'}>
        {time}
      </Text>
      {isUnread && <View style={styles.unreadMark} />}
    </Stack>
  );
  return (
    <ListRow
      label={`${isUnread ? 'Unread: ' : ''}${title}. ${body} ${time}`}
      leading={<Thumbnail icon={NOTIFICATION_TYPES[type].icon} tone={isUnread ? 'brand' : 'neutral'} />}
      title={title}
      subtitle={body}
      trailing={status}
      onPress={() => onOpen({screenPath, notificationId: isUnread ? id : undefined})}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  status: {alignItems: 'flex-end', alignSelf: 'flex-start', paddingTop: 2},
  unreadMark: {width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary},
}));
