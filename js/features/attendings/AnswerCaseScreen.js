import {useEffect, useState} from 'react';
import {useApiQuery} from '../../api/hooks';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Screen} from '../../components/layout/Screen';
import {QueryContent} from '../../components/status/QueryContent';
import {AnswerForm, isRequestClosed} from '../feedback/answer/AnswerForm';
import {CaseSkeleton} from '../feedback/CaseSkeleton';

/** Gives feedback on a supervised case that has no request. */
export function AnswerCaseScreen({navigation, route}) {
  const path = {id: route.params.caseId};
  const query = useApiQuery('/supervised-cases/{id}', {path});
  const postAnswer = useApiMutation('POST', '/supervised-cases/{id}/answer');
  const [isSent, setIsSent] = useState(false);
  const record = query.currentData;

  // The form must unmount first, because it blocks navigation while it holds a comment.
  useEffect(() => {
    if (isSent) {
      navigation.goBack();
    }
  }, [isSent, navigation]);

  async function sendAnswer(body) {
    await postAnswer({path, body}, `Sent to ${record.fellowName}`);
    setIsSent(true);
  }

  if (record && !isSent && !isRequestClosed(query.error)) {
    return <AnswerForm request={record} onSend={sendAnswer} />;
  }
  return <Screen title="Feedback">{!isSent && <QueryContent query={query} skeleton={<CaseSkeleton />} />}</Screen>;
}
