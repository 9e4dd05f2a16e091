import {useState} from 'react';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useLinkFragment} from '../../components/hooks/useLinkFragment';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/status/EmptyState';
import {Wordmark} from '../feedback/Wordmark';
import {SettingsButton} from './SettingsButton';

const STATES = {
  ready: {
    icon: 'email-off-outline',
    title: 'Stop request emails?',
    message:
      'Plana will no longer tell you when a fellow asks for feedback. If you have no account, your requests go to the program director.',
  },
  stopped: {
    icon: 'check',
    tone: 'success',
    title: 'Request emails are off',
    message: 'You can turn them on again in your settings.',
  },
  invalid: {
    icon: 'link-variant-off',
    tone: 'warning',
    title: 'This link doesn’t work',
    message: 'A mail filter may have cut off its end. You can also stop request emails in your settings.',
  },
};

/** The page of a mail's "Stop these emails" link. It needs a press, because mail filters open every link. */
export function StopEmailsScreen() {
  const token = useLinkFragment();
  const [outcome, setOutcome] = useState(null);
  const postUnsubscription = useApiMutation('POST', '/feedback/unsubscribe', {isAnonymous: true});
  const [stopEmails, isStopping] = useAsyncAction(async () => {
    try {
      await postUnsubscription({header: {'X-Link-Token': token}});
      setOutcome('stopped');
    } catch (error) {
      if (error.code !== 'link_inactive') {
        throw error;
      }
      setOutcome('invalid');
    }
  });
  const state = outcome ?? (token === '' ? 'invalid' : 'ready');
  return (
    <Screen title="Request emails" actions={<Wordmark />}>
      <EmptyState {...STATES[state]}>
        {state === 'ready' && <Button label="Stop request emails" isLoading={isStopping} onPress={stopEmails} />}
        <SettingsButton />
      </EmptyState>
    </Screen>
  );
}
