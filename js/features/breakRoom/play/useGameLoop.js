/* global performance */
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {createGameLoop, IDLE_INPUT} from '../../../domain/games/gameLoop';
import {isGameOver} from '../../../domain/games/gameState';

/** Advances one round of `rules` on each animation frame while `isRunning`. `sendInput` takes a partial GameInput. */
export function useGameLoop(rules, isRunning, onGameOver) {
  const [loop] = useState(() => createGameLoop(rules, Date.now()));
  const frameTimeRef = useRef(null);
  const handleGameOver = useEffectEvent(onGameOver);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let frameId = requestAnimationFrame(runFrame);

    function runFrame(frameTime) {
      const state = loop.advanceFrame(frameTime - (frameTimeRef.current ?? frameTime));
      frameTimeRef.current = frameTime;
      if (isGameOver(state)) {
        handleGameOver(state);
      } else {
        frameId = requestAnimationFrame(runFrame);
      }
    }

    return () => {
      cancelAnimationFrame(frameId);
      frameTimeRef.current = null;
      // A touch or key that is released during a pause must not stay held.
      loop.queueInput(IDLE_INPUT, 0);
    };
  }, [loop, isRunning]);

  const sendInput = useCallback(
    (changes) => {
      if (frameTimeRef.current !== null) {
        loop.queueInput(changes, performance.now() - frameTimeRef.current);
      }
    },
    [loop],
  );

  return {loop, sendInput};
}
