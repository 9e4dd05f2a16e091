// Setup that the tests of a fellow's screens share.
import {Dimensions} from 'react-native';
import {buildErrorResponse} from '../dev/standIns/fakeServer';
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

/** Renders the app while every download fails. After `endOutage()`, the server has one case to send. */
export async function renderDuringOutage(path) {
  let isOutage = true;
  const pullRecords = (request, defaultHandler) => (isOutage ? buildErrorResponse(503) : defaultHandler(request));
  await renderApp({path, records: {cases: [buildCase({id: 'case-1'})]}, routes: {'GET /sync/pull': pullRecords}});
  return {endOutage: () => (isOutage = false)};
}

/** Runs the tests of the enclosing block in the wide layout. */
export function setUpWideLayout() {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({window: {...phoneWindow, width: 1280}}));
  afterAll(() => Dimensions.set({window: phoneWindow}));
}
