import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Card, RowGroup} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {Banner} from '../../../components/status/Banner';
import {toCalendarDate} from '../../../domain/calendar/dates';
import {isAnswered, isOpen} from '../../../domain/feedback/requests';
import {isUnassigned} from '../../../domain/feedback/unassignedCases';
import {DELETED_AUTHOR_NAME} from '../../../domain/text/attendingNames';
import {formatRelativeDate, joinDetails} from '../../../domain/text/formatting';
import {selectToday} from '../../../state/deviceSlice';
import {isAcceptedByServer, retryEntries} from '../../../sync/recordActions';
import {selectProcedureLookup} from '../../../sync/recordSelectors';
import {AnsweredBadge, FeedbackContent, RatedOperationNotice, WaitingBadge} from '../FeedbackContent';
import {withdrawRequest} from './feedbackActions';
import {selectCanRequestFeedback, selectFeedbackOfCase, selectRecipientName} from './feedbackSelectors';
import {RequestFeedbackSheet} from './RequestFeedbackSheet';

function AnswerCard({request, record}) {
  const procedure = useSelector(selectProcedureLookup)(record.procedureId);
  const today = useSelector(selectToday);
  const answerDate = formatRelativeDate(toCalendarDate(request.answeredAt), today);
  return (
    <Card title="Feedback" action={<AnsweredBadge />}>
      <FeedbackContent request={request} />
      <Text variant="caption" color="textMuted">
        {joinDetails(request.attendingName ?? DELETED_AUTHOR_NAME, answerDate)}
      </Text>
      <RatedOperationNotice operation={{...record, procedure}} ratedOperation={request.ratedOperation} />
    </Card>
  );
}

function describeProgress(request) {
  if (!isAcceptedByServer(request)) {
    return `Saved on this device. It goes to ${request.attendingName} with the next sync.`;
  }
  if (request.status === 'unrouted') {
    return 'Waiting for your program director. It hasn’t reached an attending yet.';
  }
  return request.emailedAt
    ? `Sent by email to ${request.attendingName}.`
    : `Waiting in the app for ${request.attendingName}, who hasn’t been emailed.`;
}

function OpenRequestCard({request, canRequestAgain}) {
  const dispatch = useDispatch();
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const [retryUpload] = useAsyncAction(() =>
    dispatch(retryEntries([{collection: 'feedbackRequests', record: request}])),
  );
  return (
    <Card title="Feedback" action={<WaitingBadge />}>
      {request.syncError ? (
        <Banner
          tone="error"
          message={`Couldn’t send. ${request.syncError.message}`}
          action={{label: 'Send again', onPress: retryUpload}}
        />
      ) : (
        <Text>{describeProgress(request)}</Text>
      )}
      <FeedbackContent request={request} />
      <Button isCompact label="Withdraw request" variant="subtle" onPress={() => setIsWithdrawalOpen(true)} />
      {isWithdrawalOpen && (
        <ConfirmSheet
          title="Withdraw this request?"
          message={`It will no longer wait for an answer. ${canRequestAgain ? 'You can ask again later.' : 'You can’t send a new one right now.'}`}
          confirmLabel="Withdraw"
          isDestructive
          onConfirm={() => dispatch(withdrawRequest(request))}
          onDismiss={() => setIsWithdrawalOpen(false)}
        />
      )}
    </Card>
  );
}

function RequestOffer({record}) {
  const recipientName = useSelector((state) => selectRecipientName(state, record));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="message-text-outline"
          label="Request feedback"
          title="Request feedback"
          subtitle={`Ask ${recipientName} about this case`}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <RequestFeedbackSheet record={record} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The answer to the fellow's own case `record`, its open request, or the offer to make one. */
export function CaseFeedbackCard({record}) {
  const request = useSelector((state) => selectFeedbackOfCase(state, record.id));
  // The server would route by its own version of a refused case, which can name another attending.
  const canRequest = useSelector(selectCanRequestFeedback) && record.syncState !== 'error';
  if (request && isAnswered(request)) {
    return <AnswerCard request={request} record={record} />;
  }
  if (request && isOpen(request)) {
    return <OpenRequestCard request={request} canRequestAgain={canRequest} />;
  }
  return (
    <>
      {request?.withdrawalReason === 'feedback_off' && (
        <Banner
          tone="warning"
          message="Your feedback request wasn’t sent, because your program had turned feedback off."
        />
      )}
      {isUnassigned(record) && (
        <Banner
          tone="warning"
          icon="call-split"
          message="The attending said this wasn’t their case. Correct the name, or your program director can assign it."
        />
      )}
      {request?.withdrawalReason === 'left_program' && (
        <Banner
          tone="warning"
          message="Your feedback request was withdrawn, because you’re no longer a fellow in this program."
        />
      )}
      {canRequest && <RequestOffer record={record} />}
    </>
  );
}
