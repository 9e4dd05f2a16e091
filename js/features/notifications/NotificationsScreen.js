import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {combineQueries} from '../../api/combineQueries';
import {useApiPages, useApiQuery} from '../../api/hooks';
import {Text} from '../../components/content/Text';
import {Button, IconButton} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Row, Stack} from '../../components/layout/Layout';
import {Screen} from '../../components/layout/Screen';
import {PagedDayList} from '../../components/lists/PagedDayList';
import {EmptyState} from '../../components/status/EmptyState';
import {toCalendarDate} from '../../domain/calendar/dates';
import {formatNumber} from '../../domain/text/formatting';
import {selectToday} from '../../state/deviceSlice';
import {SPACING} from '../../theme/tokens';
import {NotificationRow} from './NotificationRow';
import {PermissionBanner} from './PermissionBanner';
import {selectHasEnabledType} from './preferences';
import {useOpenNotification} from './useOpenNotification';

const getCreationDate = (notification) => toCalendarDate(notification.createdAt);

function EmptyList({onOpenSettings}) {
  const hasEnabledType = useSelector(selectHasEnabledType);
  const content = hasEnabledType
    ? {icon: 'bell-check-outline', title: 'You’re all caught up', message: 'New notifications appear here.'}
    : {icon: 'bell-off-outline', title: 'Notifications are off', message: 'You get only the ones that you turn on.'};
  return (
    <EmptyState {...content}>
      <Button label="Choose notifications" variant={hasEnabledType ? 'outlined' : 'filled'} onPress={onOpenSettings} />
    </EmptyState>
  );
}

function UnreadSummary({unreadCount}) {
  const sendMarkAllRead = useApiMutation('POST', '/notifications/read');
  const [markAllRead, isMarking] = useAsyncAction(() => sendMarkAllRead());
  return (
    <Row spread wrap>
      <Text variant="heading">{formatNumber(unreadCount)} unread</Text>
      <Button label="Mark all as read" icon="check-all" variant="text" isLoading={isMarking} onPress={markAllRead} />
    </Row>
  );
}

export function NotificationsScreen() {
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const listQuery = useApiPages('/notifications');
  const countQuery = useApiQuery('/notifications/unread-count');
  const unreadCount = countQuery.currentData?.unreadCount;
  const openNotification = useOpenNotification();
  const renderRow = useCallback(
    (notification) => <NotificationRow notification={notification} onOpen={openNotification} />,
    [openNotification],
  );
  const openSettings = () => openScreen('NotificationSettings');
  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      actions={<IconButton label="Notification settings" icon="cog-outline" onPress={openSettings} />}>
      <PagedDayList
        listQuery={listQuery}
        query={combineQueries(listQuery, countQuery)}
        today={today}
        getDate={getCreationDate}
        renderRow={renderRow}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.header}>
            <PermissionBanner />
            {unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
          </Stack>
        }
        emptyState={
          <>
            <PermissionBanner />
            <EmptyList onOpenSettings={openSettings} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({header: {paddingBottom: SPACING.sm}});
