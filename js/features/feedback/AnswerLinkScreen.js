import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useApiMutation, useApiQuery} from '../../api/hooks';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/Layout';
import {Logo} from '../../components/Logo';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useLinkFragment} from '../../components/useLinkFragment';
import {SPACING} from '../../theme/tokens';
import {AnswerForm, isRequestClosed} from './AnswerForm';
import {CaseSkeleton} from './CaseSkeleton';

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

function Wordmark() {
  return (
    <Row gap="xs" style={styles.wordmark}>
      <Logo size={24} color="brand" />
      <Text weight="bold" color="primary" maxFontSizeMultiplier={1.2}>
        Plana
      </Text>
    </Row>
  );
}

/** The page of a mailed answer link, which needs no sign-in. */
export function AnswerLinkScreen({navigation}) {
  const token = useLinkFragment();
  const params = {header: {'X-Answer-Token': token}};
  const [outcome, setOutcome] = useState(null);
  const query = useApiQuery('/feedback/link', params, {
    isAnonymous: true,
    skip: token === undefined || outcome !== null,
  });
  const [postAnswer] = useApiMutation('POST', '/feedback/link/answer', {isAnonymous: true});
  const [postDecline] = useApiMutation('POST', '/feedback/link/decline', {isAnonymous: true});
  const request = query.currentData;
  const finalState = outcome ?? (isRequestClosed(query.error) ? describeRefusal(query.error) : null);

  async function sendAnswer(body) {
    await postAnswer({params, body});
    const message = `${request.fellowName} has your feedback. You can close this page.`;
    setOutcome({icon: 'check', tone: 'success', title: 'Thank you', message});
  }

  async function declineRequest() {
    await postDecline({params});
    setOutcome(DECLINED_STATE);
  }

  if (request && !finalState) {
    return <AnswerForm request={request} actions={<Wordmark />} onSend={sendAnswer} onDecline={declineRequest} />;
  }
  return (
    <Screen title="Feedback" actions={<Wordmark />}>
      {finalState ? (
        <EmptyState {...finalState}>
          <Button label="Open Plana" variant="outlined" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryContent query={query} skeleton={<CaseSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({wordmark: {paddingRight: SPACING.sm}});
