import {useSelector} from 'react-redux';
import {useLock} from '../features/lock/LockContext';
import {LockOfferSheet} from '../features/lock/LockOfferSheet';
import {selectHasLockChoice} from '../features/lock/lockSetting';
import {NotificationOfferSheet} from '../features/notifications/NotificationOfferSheet';
import {PressedMessageHandler} from '../features/notifications/PressedMessageHandler';

/** Opens pressed notifications and shows the one-time offers, one after the other. All of them wait for the unlock. */
export function AccountPrompts() {
  const {isLocked, method} = useLock();
  const hasLockChoice = useSelector(selectHasLockChoice);
  if (isLocked) {
    return null;
  }
  return (
    <>
      <PressedMessageHandler />
      {method && !hasLockChoice ? <LockOfferSheet /> : <NotificationOfferSheet />}
    </>
  );
}
