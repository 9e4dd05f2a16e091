import {useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {CaseSummary} from '../../components/cases/CaseSummary';
import {Text} from '../../components/content/Text';
import {Button} from '../../components/controls/Button';
import {useOpenScreen} from '../../components/hooks/useOpenScreen';
import {Card} from '../../components/layout/Card';
import {Screen} from '../../components/layout/Screen';
import {QueryContent} from '../../components/status/QueryContent';
import {selectToday} from '../../state/deviceSlice';
import {CaseSkeleton} from '../feedback/CaseSkeleton';
import {AnsweredBadge, FeedbackContent, WaitingBadge} from '../feedback/FeedbackContent';

function SupervisedCase({record}) {
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const {requestId, zwischLevel} = record;
  return (
    <>
      <CaseSummary record={record} procedure={record.procedure} locationName={record.locationName} today={today}>
        <Text color="textMuted">
          Logged by <Text weight="semibold">{record.fellowName}</Text>
        </Text>
      </CaseSummary>
      {requestId && (
        <Card title="Your feedback" action={zwischLevel ? <AnsweredBadge /> : <WaitingBadge />}>
          <FeedbackContent request={record} />
          {!zwischLevel && <Button label="Give feedback" onPress={() => openScreen('AnswerRequest', {requestId})} />}
        </Card>
      )}
    </>
  );
}

/** One supervised case, read-only. */
export function SupervisedCaseScreen({route}) {
  const query = useApiQuery('/supervised-cases/{id}', {path: {id: route.params.caseId}});
  return (
    <Screen title="Case" onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<CaseSkeleton />}>
        {(record) => <SupervisedCase record={record} />}
      </QueryContent>
    </Screen>
  );
}
