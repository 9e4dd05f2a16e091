import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {CaseSummary} from '../../components/cases/CaseSummary';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {QueryContent} from '../../components/status/QueryContent';
import {selectToday} from '../../state/deviceSlice';
import {selectProgram} from '../../sync/accountSelectors';
import {DeclineSheet} from '../feedback/answer/DeclineSheet';
import {CaseSkeleton} from '../feedback/CaseSkeleton';
import {AnsweredBadge, FeedbackContent, RatedOperationNotice, WaitingBadge} from '../feedback/FeedbackContent';

function FeedbackCard({record}) {
  const openScreen = useOpenScreen();
  const isFeedbackEnabled = useSelector(selectProgram)?.feedbackEnabled;
  const {requestId} = record;
  if (record.zwischLevel) {
    return (
      <Card title="Your feedback" action={<AnsweredBadge />}>
        <FeedbackContent request={record} />
        <RatedOperationNotice operation={record} ratedOperation={record.ratedOperation} />
      </Card>
    );
  }
  if (requestId) {
    return (
      <Card title="Your feedback" action={<WaitingBadge />}>
        <FeedbackContent request={record} />
        <Button label="Give feedback" onPress={() => openScreen('AnswerRequest', {requestId})} />
      </Card>
    );
  }
  if (!isFeedbackEnabled || record.hasAnswer) {
    return null;
  }
  return (
    <Card title="Your feedback">
      <Text color="textMuted">There’s no request on this case, but you can still send a level and a comment.</Text>
      <Button label="Give feedback" onPress={() => openScreen('AnswerCase', {caseId: record.id})} />
    </Card>
  );
}

function SupervisedCase({record, onDeclined}) {
  const today = useSelector(selectToday);
  const postDecline = useApiMutation('POST', '/supervised-cases/{id}/decline');
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);

  async function declineCase() {
    await postDecline({path: {id: record.id}}, 'Returned to the program director');
    onDeclined();
  }

  return (
    <>
      <CaseSummary record={record} procedure={record.procedure} locationName={record.locationName} today={today}>
        <Text color="textMuted">
          Logged by <Text weight="semibold">{record.fellowName}</Text>
        </Text>
      </CaseSummary>
      <FeedbackCard record={record} />
      {!record.zwischLevel && <Button label="Not my case" variant="outlined" onPress={() => setIsDeclineOpen(true)} />}
      {isDeclineOpen && (
        <DeclineSheet
          hasRequest={Boolean(record.requestId)}
          onConfirm={declineCase}
          onDismiss={() => setIsDeclineOpen(false)}
        />
      )}
    </>
  );
}

/** One supervised case. Its fields are read-only. */
export function SupervisedCaseScreen({navigation, route}) {
  const query = useApiQuery('/supervised-cases/{id}', {path: {id: route.params.caseId}});
  return (
    <Screen title="Case" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<CaseSkeleton />}>
        {(record) => <SupervisedCase record={record} onDeclined={navigation.goBack} />}
      </QueryContent>
    </Screen>
  );
}
