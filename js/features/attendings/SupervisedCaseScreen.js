import {useSelector} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useOpenScreen} from '../../components/useOpenScreen';
import {selectToday} from '../../state/deviceSlice';
import {CaseSummary} from '../cases/CaseSummary';
import {CaseSkeleton} from '../feedback/CaseSkeleton';
import {AnsweredBadge, FeedbackContent, WaitingBadge} from '../feedback/FeedbackContent';

function SupervisedCase({record}) {
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const {requestId, zwischLevel} = record;
  return (
    <>
      <CaseSummary
        record={record}
        procedure={{name: record.procedureName, category: record.procedureCategory}}
        locationName={record.locationName}
        today={today}>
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
