import {useState} from 'react';
import {useApiQuery} from '../../../api/hooks';
import {Button} from '../../../components/controls/Button';
import {useApiMutation} from '../../../components/hooks/useApiMutation';
import {useLinkFragment} from '../../../components/hooks/useLinkFragment';
import {Screen} from '../../../components/layout/Screen';
import {EmptyState} from '../../../components/status/EmptyState';
import {QueryContent} from '../../../components/status/QueryContent';
import {CaseSkeleton} from '../CaseSkeleton';
import {Wordmark} from '../Wordmark';
import {AnswerForm, isRequestClosed} from './AnswerForm';
import {IncompleteLink} from './IncompleteLink';

const DECLINED_STATE = {
  icon: 'call-split',
  title: 'Request returned',
  message: 'The program director will find the right attending.',
};
const ANSWERED_STATE = {
  icon: 'check-all',
  tone: 'success',
  title: 'Already answered',
  message: 'This request has its feedback. There’s nothing left to do.',
};

const describeRefusal = ({code, message}) =>
  code === 'already_answered'
    ? ANSWERED_STATE
    : {icon: 'link-variant-off', tone: 'warning', title: 'This link no longer works', message};

/** The page of a mailed answer link, which needs no sign-in. */
export function AnswerLinkScreen({navigation}) {
  const token = useLinkFragment();
  const params = {header: {'X-Answer-Token': token}};
  const [outcome, setOutcome] = useState(null);
  const query = useApiQuery('/feedback/link', params, {
    isAnonymous: true,
    skip: !token || outcome !== null,
  });
  const postAnswer = useApiMutation('POST', '/feedback/link/answer', {isAnonymous: true});
  const postDecline = useApiMutation('POST', '/feedback/link/decline', {isAnonymous: true});
  const request = query.currentData;
  const finalState = outcome ?? (isRequestClosed(query.error) ? describeRefusal(query.error) : null);

  async function sendAnswer(body) {
    await postAnswer({...params, body});
    const message = `${request.fellowName} has your feedback. You can close this page.`;
    setOutcome({icon: 'check', tone: 'success', title: 'Thank you', message});
  }

  async function declineRequest() {
    await postDecline(params);
    setOutcome(DECLINED_STATE);
  }

  if (token === '') {
    return (
      <Screen title="Feedback" actions={<Wordmark />}>
        <IncompleteLink />
      </Screen>
    );
  }
  if (request && !finalState) {
    return <AnswerForm request={request} actions={<Wordmark />} onSend={sendAnswer} onDecline={declineRequest} />;
  }
  return (
    <Screen title="Feedback" actions={<Wordmark />}>
      {finalState ? (
        <EmptyState {...finalState}>
          <Button label="Open Plana" variant="outlined" onPress={navigation.goBack} />
          {!outcome && query.error.code === 'link_inactive' && (
            <Button
              label="Get new links by email"
              variant="text"
              onPress={() => navigation.navigate('EmailSettingsRequest')}
            />
          )}
        </EmptyState>
      ) : (
        <QueryContent query={query} skeleton={<CaseSkeleton />} />
      )}
    </Screen>
  );
}
