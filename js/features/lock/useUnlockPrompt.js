import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../state/services';

/** Prompts once, when the app is first active. Closing a prompt reactivates the app, which must not open another. */
export function useUnlockPrompt(isAppActive, onUnlock) {
  const {biometrics} = useServices();
  const [outcome, setOutcome] = useState(null);
  const isPromptingRef = useRef(false);

  async function showPrompt() {
    if (isPromptingRef.current) {
      return;
    }
    isPromptingRef.current = true;
    const result = await biometrics.authenticate('Unlock Plana');
    isPromptingRef.current = false;
    setOutcome(result);
    if (result === 'succeeded') {
      onUnlock();
    }
  }

  useEffect(() => {
    if (isAppActive && outcome === null) {
      showPrompt();
    }
  });

  return {outcome, showPrompt};
}
