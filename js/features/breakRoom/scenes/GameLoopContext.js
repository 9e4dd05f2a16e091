import {createContext, useContext, useSyncExternalStore} from 'react';

export const GameLoopContext = createContext(null);

/** Returns `selectValue(state)` of the running round, and renders again only in a frame that changes that value. */
export function useGameSelector(selectValue) {
  const loop = useContext(GameLoopContext);
  return useSyncExternalStore(loop.subscribe, () => selectValue(loop.getState()));
}
