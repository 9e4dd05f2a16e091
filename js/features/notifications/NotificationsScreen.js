import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useApiMutation, useApiPages} from '../../api/hooks';
import {Button, IconButton} from '../../components/Button';
import {DayGroupedList} from '../../components/DayGroupedList';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useOpenScreen} from '../../components/useOpenScreen';
import {toCalendarDate} from '../../domain/dates';
import {formatNumber} from '../../domain/formatting';
import {selectToday} from '../../state/deviceSlice';
import {NotificationRow} from './NotificationRow';
import {PermissionBanner} from './PermissionBanner';
import {selectHasEnabledType} from './preferences';
import {useOpenNotification} from './useOpenNotification';
import {useUnreadCount} from './useUnreadCount';

const getCreationDate = (notification) => toCalendarDate(notification.createdAt);

function EmptyList({onOpenSettings}) {
  const hasEnabledType = useSelector(selectHasEnabledType);
  const content = hasEnabledType
    ? {icon: 'bell-check-outline', title: 'You’re all caught up', message: 'New notifications appear here.'}
    : {icon: 'bell-outline', title: 'Notifications are off', message: 'You get only the ones that you turn on.'};
  return (
    <EmptyState {...content}>
      <Button label="Choose notifications" variant={hasEnabledType ? 'outlined' : 'filled'} onPress={onOpenSettings} />
    </EmptyState>
  );
}

function UnreadSummary() {
  const unreadCount = useUnreadCount();
  const [sendMarkAllRead] = useApiMutation('POST', '/notifications/read');
  const [markAllRead, isMarking] = useAsyncAction(sendMarkAllRead);
  return (
    unreadCount > 0 && (
      <Row spread wrap>
        <Text variant="heading">{formatNumber(unreadCount)} unread</Text>
        <Button label="Mark all as read" icon="check-all" variant="text" isLoading={isMarking} onPress={markAllRead} />
      </Row>
    )
  );
}

function NotificationList({query}) {
  const today = useSelector(selectToday);
  const openNotification = useOpenNotification();
  const renderRow = useCallback(
    (notification) => <NotificationRow notification={notification} onOpen={openNotification} />,
    [openNotification],
  );
  return (
    <>
      <UnreadSummary />
      <DayGroupedList
        items={query.items}
        today={today}
        getDate={getCreationDate}
        renderRow={renderRow}
        onRefresh={query.refetch}
        onEndReached={query.loadNextPage}
      />
    </>
  );
}

export function NotificationsScreen() {
  const openScreen = useOpenScreen();
  const query = useApiPages('/notifications');
  const isEmpty = query.items.length === 0;
  const openSettings = () => openScreen('NotificationSettings');
  return (
    <Screen
      title="Notifications"
      isScrollable={isEmpty}
      onRefresh={query.refetch}
      actions={<IconButton label="Notification settings" icon="cog-outline" onPress={openSettings} />}>
      <PermissionBanner />
      <QueryContent query={query}>
        {() => (isEmpty ? <EmptyList onOpenSettings={openSettings} /> : <NotificationList query={query} />)}
      </QueryContent>
    </Screen>
  );
}
