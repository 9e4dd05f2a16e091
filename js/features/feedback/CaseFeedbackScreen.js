import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FilterPill} from '../../components/FilterPill';
import {PillScroller} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {Skeleton, SkeletonCard, SkeletonRows} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useOpenScreen} from '../../components/useOpenScreen';
import {DELETED_AUTHOR_NAME} from '../../domain/attendingNames';
import {rankByFrequency} from '../../domain/collections';
import {selectProgram} from '../../sync/accountSelectors';
import {selectProcedureLookup} from '../../sync/recordSelectors';
import {selectIsLogLoading} from '../../sync/statusSelectors';
import {requestSync} from '../../sync/syncEngine';
import {useIsWideLayout} from '../../theme/theme';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {AutonomyChart} from './AutonomyChart';
import {WaitingBadge} from './FeedbackContent';
import {FeedbackRow} from './FeedbackRow';
import {isAnswered, isOpen, selectActiveRequests, selectCanRequestFeedback} from './feedbackSelectors';
import {LevelDistribution} from './LevelDistribution';
import {SummarizedList} from './SummarizedList';

const STATUS_OPTIONS = [
  {value: 'answered', label: 'Answered'},
  {value: 'open', label: 'Waiting'},
];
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

function AutonomySummary({answers}) {
  const isWide = useIsWideLayout();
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
      {isWide && <LevelDistribution answers={answers} />}
    </>
  );
}

function FeedbackHistory({requests, onRefresh}) {
  const getProcedure = useSelector(selectProcedureLookup);
  const [procedureId, setProcedureId] = useState(null);
  const [status, setStatus] = useState(null);
  const procedureOptions = rankByFrequency(requests, (request) => request.procedureId).map((id) => ({
    value: id,
    label: getProcedure(id).name,
  }));
  const procedureRequests = requests.filter((request) => !procedureId || request.procedureId === procedureId);
  const answers = procedureRequests.filter(isAnswered);
  return (
    <>
      <PillScroller>
        <FilterPill label="Procedure" options={procedureOptions} value={procedureId} onChange={setProcedureId} />
        <FilterPill label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </PillScroller>
      <SummarizedList
        summary={<AutonomySummary answers={answers} />}
        items={status ? procedureRequests.filter(STATUS_PREDICATES[status]) : procedureRequests}
        renderRow={renderRow}
        ListEmptyComponent={
          <EmptyState isCompact icon="magnify" title="No requests match" message="Try another procedure or status." />
        }
        onRefresh={onRefresh}
      />
    </>
  );
}

function EmptyFeedback() {
  const openScreen = useOpenScreen();
  const canRequest = useSelector(selectCanRequestFeedback);
  if (useSelector(selectIsLogLoading)) {
    return (
      <Skeleton>
        <SkeletonCard height={160} />
        <SkeletonRows rowCount={3} />
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="message-text-outline"
      title="No feedback yet"
      message="Answers from your attendings collect here, with a chart of your autonomy.">
      {canRequest && <Button label="Log a case and ask" onPress={() => openScreen('LogCase')} />}
    </EmptyState>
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
