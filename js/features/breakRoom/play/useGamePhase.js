import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';

export const isPausable = (phase) => phase === 'countdown' || phase === 'playing';

/**
 * A round goes through 'intro', 'countdown', 'playing', 'ended' and 'result'. It is 'paused' by `pauseGame`, and
 * when the app or the screen loses focus.
 */
export function useGamePhase(initialPhase) {
  const navigation = useNavigation();
  const [phase, setPhase] = useState(initialPhase);
  const pauseGame = useCallback(() => setPhase((current) => (isPausable(current) ? 'paused' : current)), []);

  useEffect(() => navigation.addListener('blur', pauseGame), [navigation, pauseGame]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => appState !== 'active' && pauseGame());
    return () => subscription.remove();
  }, [pauseGame]);

  // An app cannot disable Android's back gesture, so a drag from the edge pauses the round and does not discard it.
  usePreventRemove(isPausable(phase), pauseGame);

  return {phase, setPhase, pauseGame};
}
