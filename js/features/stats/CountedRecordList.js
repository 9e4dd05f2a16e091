import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {DayGroupedList} from '../../components/lists/DayGroupedList';
import {EmptyState} from '../../components/status/EmptyState';
import {ACTIVITY_LABELS, groupActivities} from '../../domain/activities/activities';
import {mergeSorted} from '../../domain/collections';
import {isCaseCounted} from '../../domain/progress/requirements';
import {usePermission} from '../../session/usePermission';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowshipActivities, selectFellowshipCases} from '../../sync/figureSelectors';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {requestSync} from '../../sync/syncEngine';
import {ActivityGroupRow} from '../activity/ActivityGroupRow';
import {OwnCaseRow} from '../cases/OwnCaseRow';

// An item is a case or a group of activities.
const getDate = (item) => item.surgeryDate ?? item.date;
const compareLatestFirst = (first, second) => (getDate(first) >= getDate(second) ? -1 : 1);
const renderRow = (item) => (item.surgeryDate ? <OwnCaseRow record={item} /> : <ActivityGroupRow group={item} />);

function NoCountedRecords({requirementKey}) {
  const openScreen = useOpenScreen();
  const canLog = usePermission('log_cases');
  const action =
    requirementKey in ACTIVITY_LABELS
      ? {label: 'Log an activity', onPress: () => openScreen('Activity')}
      : {label: 'Log a case', onPress: () => openScreen('LogCase')};
  return (
    <EmptyState
      isCompact
      icon="flag-outline"
      title="Nothing counts yet"
      message="What you log toward this requirement will be listed here.">
      {canLog && <Button {...action} />}
    </EmptyState>
  );
}

/** The cases and activities that count toward `requirement`. `header` scrolls with them. */
export function CountedRecordList({requirement, header}) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const cases = useSelector(selectFellowshipCases);
  const activities = useSelector(selectFellowshipActivities);
  const getProcedure = useSelector(selectProcedureLookup);
  const items = useMemo(() => {
    const countedCases = cases.filter((record) => isCaseCounted(requirement, record, getProcedure(record.procedureId)));
    const activityGroups = groupActivities(activities.filter((activity) => activity.type === requirement.key));
    return mergeSorted(countedCases, activityGroups, compareLatestFirst);
  }, [cases, activities, getProcedure, requirement]);

  return (
    <DayGroupedList
      items={items}
      today={today}
      getDate={getDate}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoCountedRecords requirementKey={requirement.key} />}
      onRefresh={() => dispatch(requestSync())}
    />
  );
}
