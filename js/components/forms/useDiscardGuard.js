import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {DiscardSheet} from '../sheets/DiscardSheet';

/**
 * Asks before the user leaves a screen while it `hasChanges`. The screen renders `discardSheet`, and after a save
 * calls `leaveScreen(navigate)`, which runs `navigate` once the guard is off.
 */
export function useDiscardGuard(hasChanges, message, onDiscard) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(hasChanges && exit === null, ({data}) => setBlockedAction(data.action));
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function discardChanges() {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  const discardSheet = blockedAction && (
    <DiscardSheet message={message} onDiscard={discardChanges} onKeepEditing={() => setBlockedAction(null)} />
  );
  return {discardSheet, leaveScreen: (navigate) => setExit((current) => current ?? {navigate})};
}
