import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../components/controls/Button';
import {PillGroup, PillScroller} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Screen} from '../../../components/layout/Screen';
import {SummarizedDayListSkeleton} from '../../../components/lists/SummarizedDayList';
import {Banner} from '../../../components/status/Banner';
import {EmptyState} from '../../../components/status/EmptyState';
import {formatNumber, joinDetails} from '../../../domain/text/formatting';
import {selectProgram} from '../../../sync/accountSelectors';
import {requestSync} from '../../../sync/syncEngine';
import {useIsNarrowLayout} from '../../../theme/layout';
import {CompleteLogGate} from '../../syncStatus/CompleteLogGate';
import {SyncBanner} from '../../syncStatus/SyncBanner';
import {selectActiveRequests, selectCanRequestFeedback, selectOpenRequests} from './feedbackSelectors';
import {AnswersView, GroupsView, OpenRequestsView} from './FeedbackViews';

function FeedbackHistory() {
  const isNarrow = useIsNarrowLayout();
  const openCount = useSelector(selectOpenRequests).length;
  const [view, setView] = useState({name: 'groups'});
  const options = [
    {value: 'groups', label: isNarrow ? 'Trends' : 'By procedure'},
    {value: 'answers', label: 'Answers'},
    {value: 'open', label: joinDetails('Waiting', openCount > 0 && formatNumber(openCount))},
  ];
  return (
    <>
      <PillScroller>
        <PillGroup label="View" options={options} value={view.name} onChange={(name) => setView({name})} />
      </PillScroller>
      {view.name === 'groups' && <GroupsView onSelectGroup={(group) => setView({name: 'answers', group})} />}
      {view.name === 'answers' && <AnswersView initialGroup={view.group} />}
      {view.name === 'open' && <OpenRequestsView />}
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
        message="Answers from your attendings collect here, with your autonomy in each kind of operation.">
        {canRequest && <Button label="Log a case and ask" onPress={() => openScreen('LogCase')} />}
      </EmptyState>
    </CompleteLogGate>
  );
}

export function CaseFeedbackScreen() {
  const dispatch = useDispatch();
  const hasRequests = useSelector(selectActiveRequests).length > 0;
  const isFeedbackOff = useSelector(selectProgram)?.feedbackEnabled === false;
  return (
    <Screen title="Case feedback" width="full" isScrollable={!hasRequests} onRefresh={() => dispatch(requestSync())}>
      <SyncBanner />
      {isFeedbackOff && <Banner message="Your program has turned off new feedback requests." />}
      {hasRequests ? <FeedbackHistory /> : <EmptyFeedback />}
    </Screen>
  );
}
