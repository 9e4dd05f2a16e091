import {StyleSheet} from 'react-native';
import {Text} from '../../../components/content/Text';
import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState, ErrorState} from '../../../components/status/EmptyState';
import {Skeleton} from '../../../components/status/Skeleton';
import {useToast} from '../../../components/status/Toast';
import {SPACING} from '../../../theme/tokens';
import {CaseSkeleton} from '../CaseSkeleton';
import {AnswerForm} from './AnswerForm';
import {useInboxQueue} from './useInboxQueue';

const FINISHED_STATE = {
  icon: 'check-all',
  tone: 'success',
  title: 'You’re all caught up',
  message: 'Thank you. No other request is waiting.',
};
const CLOSED_STATE = {
  icon: 'inbox-outline',
  title: 'This request is closed',
  message: 'It was answered, withdrawn or sent to someone else.',
};

/** Explains why `queue` has no request. After a failed refresh, the cached inbox does not prove that none is open. */
function QueueStatus({queue: {query, position, isLoading}, onDone}) {
  if (isLoading) {
    return (
      <Skeleton>
        <CaseSkeleton />
      </Skeleton>
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState {...(position === 1 ? CLOSED_STATE : FINISHED_STATE)}>
      <Button label="Done" onPress={onDone} />
    </EmptyState>
  );
}

function AnswerQueue({firstRequestId, onDone}) {
  const showToast = useToast();
  const queue = useInboxQueue(firstRequestId);
  const {request, position, totalCount, openNextRequest} = queue;
  const postAnswer = useApiMutation('POST', '/feedback/requests/{id}/answer');
  const postDecline = useApiMutation('POST', '/feedback/requests/{id}/decline');

  if (!request) {
    return (
      <Screen title="Feedback">
        <QueueStatus queue={queue} onDone={onDone} />
      </Screen>
    );
  }

  const params = {path: {id: request.id}};

  async function sendAnswer(body) {
    await postAnswer({...params, body});
    showToast({message: `Sent to ${request.fellowName}`});
    openNextRequest();
  }

  async function declineRequest() {
    await postDecline(params);
    showToast({message: 'Returned to the program director'});
    openNextRequest();
  }

  const progress = totalCount > 1 && (
    <Text variant="caption" weight="semibold" color="primary" style={styles.progress}>
      {position} of {totalCount}
    </Text>
  );
  return (
    <AnswerForm
      key={request.id}
      request={request}
      actions={progress}
      onSend={sendAnswer}
      onDecline={declineRequest}
      onSkip={openNextRequest}
    />
  );
}

/** Answers the request `requestId`, and then each other request of the inbox. */
export function AnswerRequestScreen({navigation, route}) {
  const {requestId} = route.params;
  return <AnswerQueue key={requestId} firstRequestId={requestId} onDone={navigation.goBack} />;
}

const styles = StyleSheet.create({progress: {paddingRight: SPACING.sm}});
