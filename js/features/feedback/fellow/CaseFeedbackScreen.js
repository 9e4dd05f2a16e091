import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {FilterPill} from '../../../components/controls/FilterPill';
import {PillScroller} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {SummarizedDayList, SummarizedDayListSkeleton} from '../../../components/lists/SummarizedDayList';
import {Banner} from '../../../components/status/Banner';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {rankByFrequency} from '../../../domain/collections';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {listOptions} from '../../../domain/text/labels';
import {selectToday} from '../../../state/deviceSlice';
import {selectProgram} from '../../../sync/accountSelectors';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {requestSync} from '../../../sync/syncEngine';
import {CompleteLogGate} from '../../syncStatus/CompleteLogGate';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {AutonomyChart} from '../charts/AutonomyChart';
import {Breakdown} from '../charts/Breakdown';
import {LevelDistribution} from '../charts/LevelDistribution';
import {WaitingBadge} from '../FeedbackContent';
import {FeedbackRow} from '../FeedbackRow';
import {NoMatchingFeedback} from '../NoMatchingFeedback';
import {isAnswered, isOpen, selectActiveRequests, selectCanRequestFeedback} from './feedbackSelectors';

const STATUS_OPTIONS = listOptions({answered: 'Answered', open: 'Waiting'});
const STATUS_PREDICATES = {answered: isAnswered, open: isOpen};

function OwnFeedbackRow({request}) {
  const openScreen = useOpenScreen();
  return (
    <FeedbackRow
      request={request}
      personName={request.attendingName ?? DELETED_AUTHOR_NAME}
      badge={isOpen(request) && <WaitingBadge />}
      onPress={() => openScreen('CaseDetail', {caseId: request.caseId})}
    />
  );
}

const renderRow = (request) => <OwnFeedbackRow request={request} />;

function AutonomySummary({answers, isExpanded, onChangeExpanded}) {
  if (answers.length === 0) {
    return (
      <Card title="Autonomy over time">
        <Text color="textMuted">Your chart starts with the first answer.</Text>
      </Card>
    );
  }
  return (
    <>
      <AutonomyChart answers={answers} />
      <Breakdown title="Answers by level" isExpanded={isExpanded} onChangeExpanded={onChangeExpanded}>
        <LevelDistribution answers={answers} />
      </Breakdown>
    </>
  );
}

function FeedbackHistory({requests, onRefresh}) {
  const today = useSelector(selectToday);
  const getProcedure = useSelector(selectProcedureLookup);
  const [chosenProcedureId, setChosenProcedureId] = useState(null);
  const [status, setStatus] = useState(null);
  const [isSummaryExpanded, setIsSummaryExpanded] = useState(false);
  const procedureIds = rankByFrequency(requests, (request) => request.procedureId);
  // A procedure stops being an option when its last request is withdrawn.
  const procedureId = procedureIds.includes(chosenProcedureId) ? chosenProcedureId : null;
  const procedureOptions = procedureIds.map((id) => ({value: id, label: getProcedure(id).name}));
  const procedureRequests = requests.filter((request) => !procedureId || request.procedureId === procedureId);
  const listedRequests = status ? procedureRequests.filter(STATUS_PREDICATES[status]) : procedureRequests;

  function clearFilters() {
    setChosenProcedureId(null);
    setStatus(null);
  }

  return (
    <>
      <PillScroller>
        <FilterPill label="Procedure" options={procedureOptions} value={procedureId} onChange={setChosenProcedureId} />
        <FilterPill label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </PillScroller>
      {listedRequests.length > 0 ? (
        <SummarizedDayList
          // A new filter gets a new list, which starts at its top.
          key={`${procedureId}/${status}`}
          summary={
            <AutonomySummary
              answers={procedureRequests.filter(isAnswered)}
              isExpanded={isSummaryExpanded}
              onChangeExpanded={setIsSummaryExpanded}
            />
          }
          items={listedRequests}
          today={today}
          getDate={getSurgeryDate}
          renderRow={renderRow}
          onRefresh={onRefresh}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <NoMatchingFeedback message="Try another procedure or status." onClearFilters={clearFilters} />
        </ScrollView>
      )}
    </>
  );
}

function EmptyFeedback() {
  const openScreen = useOpenScreen();
  const canRequest = useSelector(selectCanRequestFeedback);
  return (
    <CompleteLogGate skeleton={<SummarizedDayListSkeleton />}>
      <EmptyState
        icon="message-text-outline"
        title="No feedback yet"
        message="Answers from your attendings collect here, with a chart of your autonomy.">
        {canRequest && <Button label="Log a case and ask" onPress={() => openScreen('LogCase')} />}
      </EmptyState>
    </CompleteLogGate>
  );
}

export function CaseFeedbackScreen() {
  const dispatch = useDispatch();
  const requests = useSelector(selectActiveRequests);
  const isFeedbackOff = useSelector(selectProgram)?.feedbackEnabled === false;
  const hasRequests = requests.length > 0;
  const syncRequests = () => dispatch(requestSync());
  return (
    <Screen title="Case feedback" width="full" isScrollable={!hasRequests} onRefresh={syncRequests}>
      <SyncBanner />
      {isFeedbackOff && <Banner message="Your program has turned off new feedback requests." />}
      {hasRequests ? <FeedbackHistory requests={requests} onRefresh={syncRequests} /> : <EmptyFeedback />}
    </Screen>
  );
}

const styles = StyleSheet.create({emptyContent: {flexGrow: 1}});
