// Setup that the tests of a fellow's screens share.
import {buildCase} from './fixtures';
import {chooseOption, renderApp, runAndFlush} from './renderApp';

const SYNC_POLL_INTERVAL_MS = 60_000;

export const waitForNextSync = () => runAndFlush(() => jest.advanceTimersByTime(SYNC_POLL_INTERVAL_MS));

/** Opens Log case with one earlier case, from which the role, location and attending carry over. */
export const renderWithOneCase = (fields) => renderApp({path: 'log', records: {cases: [buildCase(fields)]}});

/** Fills the fields of Log case that do not carry over. */
export async function completeForm() {
  await chooseOption('PPV + ILM peel');
  await chooseOption('Macular hole');
}
