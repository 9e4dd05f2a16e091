import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useApiQuery} from '../../api/hooks';
import {Button} from '../../components/controls/Button';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {Banner} from '../../components/status/Banner';
import {EmptyState} from '../../components/status/EmptyState';
import {requestSync} from '../../sync/syncEngine';
import {CancelRequestSheet} from './CancelRequestSheet';
import {InvitationCodeSheet} from './InvitationCodeSheet';
import {ROLE_PHRASES} from './rolePhrases';

const POLL_INTERVAL_MS = 5000;

export function PendingRequest({account: {membership, program}}) {
  const dispatch = useDispatch();
  const [sheetName, setSheetName] = useState(null);
  const cancelRequest = useApiMutation('DELETE', '/join', {waitsForSync: true});
  const {currentData, error} = useApiQuery('/me', undefined, {pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0});
  const isAnswered = currentData !== undefined && currentData.membership?.status !== 'pending';
  const closeSheet = () => setSheetName(null);

  useEffect(() => {
    if (isAnswered) {
      dispatch(requestSync());
    }
  }, [dispatch, isAnswered]);

  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="Can’t check your request right now. We’ll keep trying."
        />
      )}
      <EmptyState
        icon="timer-sand"
        title="Waiting for approval"
        message={`You asked to join ${program.name} as ${ROLE_PHRASES[membership.role]}. Plana opens here as soon as they approve.`}>
        <Button label="Enter an invitation code" variant="outlined" onPress={() => setSheetName('code')} />
        <Button label="Cancel request" variant="text" onPress={() => setSheetName('cancel')} />
      </EmptyState>
      {sheetName === 'code' && <InvitationCodeSheet onDismiss={closeSheet} />}
      {sheetName === 'cancel' && (
        <CancelRequestSheet
          message={`${program.name} will no longer see it. You can ask again at any time.`}
          onConfirm={() => cancelRequest()}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
