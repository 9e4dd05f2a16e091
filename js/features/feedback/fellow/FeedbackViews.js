// The three views of Case feedback.
import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FilterPill} from '../../../components/controls/FilterPill';
import {PillScroller} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {DayGroupedList} from '../../../components/lists/DayGroupedList';
import {SummarizedDayList} from '../../../components/lists/SummarizedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {rankByFrequency} from '../../../domain/collections';
import {buildRating} from '../../../domain/feedback/autonomy';
import {isOpen} from '../../../domain/feedback/requests';
import {GROUP_LABELS} from '../../../domain/operations/groups';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {selectToday} from '../../../state/deviceSlice';
import {isAcceptedByServer} from '../../../sync/recordActions';
import {requestSync} from '../../../sync/syncEngine';
import {Breakdown} from '../charts/Breakdown';
import {RatedGroupCards} from '../charts/GroupCards';
import {LevelDistribution} from '../charts/LevelDistribution';
import {DeliveryBadge, WaitingBadge} from '../FeedbackContent';
import {FeedbackRow} from '../FeedbackRow';
import {CaseChoiceSheet} from './CaseChoiceSheet';
import {selectActiveRequests, selectAnswers, selectOpenRequests} from './feedbackSelectors';
import {UnratedGroupCards} from './UnratedGroupCards';

function OwnFeedbackRow({request}) {
  const openScreen = useOpenScreen();
  const badge = isAcceptedByServer(request) ? (
    <DeliveryBadge request={request} />
  ) : (
    <WaitingBadge label="Not sent yet" />
  );
  return (
    <FeedbackRow
      request={request}
      personName={request.attendingName ?? DELETED_AUTHOR_NAME}
      badge={isOpen(request) && badge}
      onPress={() => openScreen('CaseDetail', {caseId: request.caseId})}
    />
  );
}

const renderRow = (request) => <OwnFeedbackRow request={request} />;

function useListProps() {
  const dispatch = useDispatch();
  return {
    today: useSelector(selectToday),
    getDate: getSurgeryDate,
    renderRow,
    onRefresh: () => dispatch(requestSync()),
  };
}

function EmptyView(props) {
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function GroupsView({onSelectGroup}) {
  const listProps = useListProps();
  const requests = useSelector(selectActiveRequests);
  const answers = useSelector(selectAnswers);
  // The summary remounts when a tablet rotates, so its sheet is outside it.
  const [offeredCases, setOfferedCases] = useState(null);
  const summary = (
    <>
      {answers.length > 0 && <RatedGroupCards ratings={answers.map(buildRating)} onSelectGroup={onSelectGroup} />}
      <UnratedGroupCards onAsk={setOfferedCases} />
    </>
  );
  return (
    <>
      <SummarizedDayList {...listProps} summary={summary} items={requests} />
      {offeredCases && <CaseChoiceSheet cases={offeredCases} onDismiss={() => setOfferedCases(null)} />}
    </>
  );
}

/** Filters `items` by `getKey`. `chosenKey` stops applying when no item has it any more. */
function applyFilter(items, getKey, chosenKey) {
  const keys = rankByFrequency(items, getKey);
  const key = keys.includes(chosenKey) ? chosenKey : null;
  return {keys, key, items: key ? items.filter((item) => getKey(item) === key) : items};
}

export function AnswersView({initialGroup}) {
  const listProps = useListProps();
  const [group, setGroup] = useState(initialGroup);
  const [procedureName, setProcedureName] = useState(null);
  const [isSummaryExpanded, setIsSummaryExpanded] = useState(false);
  const byGroup = applyFilter(useSelector(selectAnswers), (answer) => answer.procedure.group, group);
  const byProcedure = applyFilter(byGroup.items, (answer) => answer.procedure.name, procedureName);
  const answers = byProcedure.items;

  if (answers.length === 0) {
    return <EmptyView icon="message-text-outline" title="No answers yet" message="Levels and comments collect here." />;
  }
  const groupOptions = byGroup.keys.map((key) => ({value: key, label: GROUP_LABELS[key]}));
  const procedureOptions = byProcedure.keys.map((name) => ({value: name, label: name}));
  const summary = (
    <Breakdown title="Answers by level" isExpanded={isSummaryExpanded} onChangeExpanded={setIsSummaryExpanded}>
      <LevelDistribution answers={answers} />
    </Breakdown>
  );
  return (
    <>
      <PillScroller>
        <FilterPill label="Group" options={groupOptions} value={byGroup.key} onChange={setGroup} />
        <FilterPill label="Procedure" options={procedureOptions} value={byProcedure.key} onChange={setProcedureName} />
      </PillScroller>
      {/* A new filter gets a new list, which starts at its top. */}
      <SummarizedDayList key={`${byGroup.key}/${byProcedure.key}`} {...listProps} summary={summary} items={answers} />
    </>
  );
}

export function OpenRequestsView() {
  const listProps = useListProps();
  const requests = useSelector(selectOpenRequests);
  return requests.length > 0 ? (
    <DayGroupedList {...listProps} items={requests} />
  ) : (
    <EmptyView icon="check-all" title="Nothing is waiting" message="A request stays here until it’s answered." />
  );
}

const styles = StyleSheet.create({emptyContent: {flexGrow: 1}});
