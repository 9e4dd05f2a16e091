import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiPages} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {PillGroup} from '../../../components/controls/Pill';
import {useOpenScreen} from '../../../components/hooks/useOpenScreen';
import {Screen} from '../../../components/layout/Screen';
import {PagedDayList} from '../../../components/lists/PagedDayList';
import {EmptyState} from '../../../components/status/EmptyState';
import {getSurgeryDate} from '../../../domain/cases/caseFields';
import {formatNumber, joinDetails} from '../../../domain/text/formatting';
import {selectToday} from '../../../state/deviceSlice';
import {selectProgram} from '../../../sync/accountSelectors';
import {FeedbackRow} from '../FeedbackRow';
import {AwaitingConfirmation, isAwaitingConfirmation} from './AwaitingConfirmation';
import {RequestEmailPrompt} from './RequestEmailPrompt';

function PendingRow({request}) {
  const openScreen = useOpenScreen();
  return (
    <FeedbackRow
      isFullWidth
      request={request}
      personName={request.fellowName}
      detail={request.diagnosis}
      onPress={() => openScreen('AnswerRequest', {requestId: request.id})}
    />
  );
}

const STATUS_VIEWS = {
  pending: {
    renderRow: (request) => <PendingRow request={request} />,
    emptyState: {
      icon: 'check-all',
      title: 'Nothing is waiting',
      message: 'When a fellow asks for your feedback, the request appears here.',
    },
  },
  answered: {
    renderRow: (request) => <FeedbackRow isFullWidth request={request} personName={request.fellowName} />,
    emptyState: {
      icon: 'message-text-outline',
      title: 'No answers yet',
      message: 'The feedback that you send is kept here.',
    },
  },
};

export function InboxScreen() {
  const openScreen = useOpenScreen();
  const programName = useSelector(selectProgram)?.name;
  const today = useSelector(selectToday);
  const [status, setStatus] = useState('pending');
  const pendingQuery = useApiPages('/feedback/inbox');
  const answeredQuery = useApiPages('/feedback/answers', undefined, {skip: status !== 'answered'});
  const pendingCount = pendingQuery.currentData?.pages[0].totalCount;
  const statusOptions = [
    {value: 'pending', label: joinDetails('Waiting', pendingCount > 0 && formatNumber(pendingCount))},
    {value: 'answered', label: 'Answered'},
  ];
  const {renderRow, emptyState} = STATUS_VIEWS[status];

  return (
    <Screen title="Inbox" eyebrow={programName} width="full" isScrollable={false}>
      <PillGroup label="Requests" options={statusOptions} value={status} onChange={setStatus} />
      <RequestEmailPrompt />
      <PagedDayList
        key={status}
        listQuery={status === 'pending' ? pendingQuery : answeredQuery}
        today={today}
        getDate={getSurgeryDate}
        renderRow={renderRow}
        emptyState={
          isAwaitingConfirmation(pendingQuery) ? (
            <AwaitingConfirmation />
          ) : (
            <EmptyState {...emptyState}>
              <Button label="See your cases" variant="outlined" onPress={() => openScreen('SupervisedCases')} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
