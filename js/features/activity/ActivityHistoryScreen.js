import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Screen} from '../../components/layout/Screen';
import {DayGroupedList} from '../../components/lists/DayGroupedList';
import {ACTIVITY_LABELS, groupActivities} from '../../domain/activities/activities';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowshipActivities} from '../../sync/figureSelectors';
import {selectActivities} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {CompleteLogGate} from '../syncStatus/CompleteLogGate';
import {ActivityExportMenu} from './ActivityExportMenu';
import {ActivityGroupRow} from './ActivityGroupRow';
import {NoActivities} from './NoActivities';

const getDate = (group) => group.date;
const renderRow = (group) => <ActivityGroupRow group={group} />;

/** With the param `type`, it lists only the activities that Stats counts for that type. */
export function ActivityHistoryScreen({route}) {
  const type = Object.keys(ACTIVITY_LABELS).find((key) => key === route.params?.type);
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const canLog = usePermission('log_cases');
  const today = useSelector(selectToday);
  const activities = useSelector(type ? selectFellowshipActivities : selectActivities);
  const groups = useMemo(
    () => groupActivities(type ? activities.filter((activity) => activity.type === type) : activities),
    [activities, type],
  );
  return (
    <Screen title={ACTIVITY_LABELS[type] ?? 'Activity history'} actions={<ActivityExportMenu />} isScrollable={false}>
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
