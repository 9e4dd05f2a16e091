import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Screen} from '../../components/layout/Screen';
import {DayGroupedList} from '../../components/lists/DayGroupedList';
import {groupActivities} from '../../domain/activities/activities';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectActivities} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {ActivityGroupRow} from './ActivityGroupRow';
import {NoActivities} from './NoActivities';

const getDate = (group) => group.date;
const renderRow = (group) => <ActivityGroupRow group={group} />;

export function ActivityHistoryScreen() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const canLog = usePermission('log_cases');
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
        <CompleteLogGate>
          <NoActivities>
            {canLog && <Button label="Log an activity" onPress={() => openScreen('Activity')} />}
          </NoActivities>
        </CompleteLogGate>
      )}
    </Screen>
  );
}
