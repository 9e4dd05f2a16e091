import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Sheet} from '../../components/sheets/Sheet';
import {EmptyState} from '../../components/status/EmptyState';
import {describeMethod} from './biometricMethods';
import {useLock} from './LockContext';
import {declineLock} from './lockSetting';
import {useEnableLock} from './useEnableLock';

export function LockOfferSheet() {
  const dispatch = useDispatch();
  const {name, icon} = describeMethod(useLock().method);
  const [turnOnLock, isPrompting] = useEnableLock();
  // The sheet closes even if the answer cannot be stored.
  const [isDismissed, setIsDismissed] = useState(false);
  const [declineOffer] = useAsyncAction(() => {
    setIsDismissed(true);
    return dispatch(declineLock());
  });

  if (isDismissed) {
    return null;
  }
  const footer = (
    <>
      <Button label={`Use ${name}`} isLoading={isPrompting} onPress={turnOnLock} />
      <Button label="Not now" variant="text" onPress={declineOffer} />
    </>
  );
  return (
    <Sheet title={`Unlock with ${name}?`} footer={footer} onDismiss={declineOffer}>
      <EmptyState
        isCompact
        icon={icon}
        title="For your eyes only"
        message="Plana locks a minute after you leave it, and unlocks without a connection. You can change this in More."
      />
    </Sheet>
  );
}
