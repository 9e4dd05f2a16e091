import {useEffect} from 'react';
import {usePush} from './PushContext';
import {useOpenNotification} from './useOpenNotification';

/** Opens the screen of a pressed system notification. It belongs inside the navigation container. */
export function PressedMessageHandler() {
  const {pressedMessage, setPressedMessage} = usePush();
  const openNotification = useOpenNotification();
  useEffect(() => {
    if (pressedMessage) {
      setPressedMessage(null);
      openNotification(pressedMessage);
    }
  }, [pressedMessage, setPressedMessage, openNotification]);
  return null;
}
