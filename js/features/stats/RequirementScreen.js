import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {DayGroupedList} from '../../components/DayGroupedList';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {groupActivities} from '../../domain/activities';
import {mergeSorted} from '../../domain/collections';
import {isCaseCounted} from '../../domain/requirements';
import {selectToday} from '../../state/deviceSlice';
import {selectFellowship} from '../../sync/accountSelectors';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {SPACING} from '../../theme/tokens';
import {ActivityGroupRow} from '../activity/ActivityGroupRow';
import {OwnCaseRow} from '../cases/OwnCaseRow';
import {selectFellowshipActivities, selectFellowshipCases, selectFigures} from './figureSelectors';
import {RequirementBar} from './RequirementBar';
import {StarterTargetsNotice} from './RequirementsCard';

// An item is a case or a group of activities.
const getDate = (item) => item.surgeryDate ?? item.date;
const compareLatestFirst = (first, second) => (getDate(first) >= getDate(second) ? -1 : 1);
const renderRow = (item) => (item.surgeryDate ? <OwnCaseRow record={item} /> : <ActivityGroupRow group={item} />);

function CountedRecords({progress}) {
  const today = useSelector(selectToday);
  const fellowship = useSelector(selectFellowship);
  const cases = useSelector(selectFellowshipCases);
  const activities = useSelector(selectFellowshipActivities);
  const getProcedure = useSelector(selectProcedureLookup);
  const items = useMemo(() => {
    const countedCases = cases.filter((record) => isCaseCounted(progress, record, getProcedure(record.procedureId)));
    const activityGroups = groupActivities(activities.filter((activity) => activity.type === progress.key));
    return mergeSorted(countedCases, activityGroups, compareLatestFirst);
  }, [cases, activities, getProcedure, progress]);

  const header = (
    <Card style={styles.header}>
      <RequirementBar progress={progress} fellowship={fellowship} />
      <StarterTargetsNotice fellowship={fellowship} />
    </Card>
  );
  return (
    <DayGroupedList
      items={items}
      today={today}
      getDate={getDate}
      renderRow={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon="flag-outline"
          title="Nothing counts yet"
          message="What you log toward this requirement will be listed here."
        />
      }
    />
  );
}

/** The cases and activities that count toward one requirement. */
export function RequirementScreen({route}) {
  const progress = useSelector(selectFigures).requirements.find(({key}) => key === route.params.requirementKey);
  return (
    <Screen title="Requirement" isScrollable={false}>
      {progress ? (
        <CountedRecords progress={progress} />
      ) : (
        <EmptyState
          icon="flag-outline"
          title="Requirement not found"
          message="Your program doesn’t have this requirement."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {marginBottom: SPACING.md}});
