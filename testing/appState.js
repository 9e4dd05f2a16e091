// Importing this module makes AppState behave as on a device. Each test starts with an active app.
import {AppState} from 'react-native';
import {runAndFlush} from './renderApp';

const listeners = new Set();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
});

/** @param {'active' | 'inactive' | 'background'} appState */
export function setAppState(appState) {
  return runAndFlush(() => {
    AppState.currentState = appState;
    [...listeners].forEach((listener) => listener(appState));
  });
}

export const advanceTime = (durationMs) => runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));

export async function leaveAndReturn(durationMs) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}
