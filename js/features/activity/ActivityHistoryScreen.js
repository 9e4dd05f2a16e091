import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {DayGroupedList} from '../../components/DayGroupedList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {groupActivities} from '../../domain/activities';
import {selectToday} from '../../state/deviceSlice';
import {selectActivities} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {ActivityGroupRow} from './ActivityGroupRow';

const getDate = (group) => group.date;
const renderRow = (group) => <ActivityGroupRow group={group} />;

export function ActivityHistoryScreen() {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const activities = useSelector(selectActivities);
  const groups = useMemo(() => groupActivities(activities), [activities]);
  return (
    <Screen title="Activity history" isScrollable={false}>
      {groups.length > 0 ? (
        <DayGroupedList
          items={groups}
          today={today}
          getDate={getDate}
          renderRow={renderRow}
          onRefresh={() => dispatch(requestSync())}
        />
      ) : (
        <EmptyState
          icon="gesture-tap"
          title="No activities yet"
          message="Tap a tile on Activity to log an injection, a laser or a talk."
        />
      )}
    </Screen>
  );
}
