import {screen} from '@testing-library/react-native';
import {advanceTime} from '../../testing/appState';
import {buildCase} from '../../testing/fixtures';
import {completeForm, waitForNextSync} from '../../testing/logbook';
import {openTab, pressButton, renderApp} from '../../testing/renderApp';
import {PRELOAD_DELAYS_MS} from './ScreenPreloader';

const waitForNextPreload = () => advanceTime(PRELOAD_DELAYS_MS.app);
const isTextMounted = (text) => screen.queryByText(text, {includeHiddenElements: true}) !== null;

async function renderWithPreloadedForm() {
  const app = await renderApp({records: {cases: [buildCase({privateNote: 'Shave the base'})]}});
  await waitForNextPreload();
  return app;
}

test('the Dashboard mounts Log case before any tap', async () => {
  await renderWithPreloadedForm();
  expect(isTextMounted('Log case')).toBe(true);
});

test('a preloaded screen is hidden from screen readers', async () => {
  await renderWithPreloadedForm();
  expect(screen.queryByRole('heading', {name: 'Log case'})).toBeNull();
});

test('screens preload one at a time', async () => {
  await renderWithPreloadedForm();
  expect(isTextMounted('Tuesday, January 12 · 1 case')).toBe(false);
  await waitForNextPreload();
  expect(isTextMounted('Tuesday, January 12 · 1 case')).toBe(true);
});

test('Repeat fills the preloaded form', async () => {
  await renderWithPreloadedForm();
  await pressButton('Repeat PPV for RD');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Mac-off RRD');
});

test('the preloaded form carries over a case that synced after it mounted', async () => {
  const {syncStore} = await renderWithPreloadedForm();
  syncStore.writeRecords({cases: [buildCase({surgeryDate: '2027-01-13', role: 'assisting'})]});
  await waitForNextSync();
  await pressButton('Log case');
  expect(screen.getByRole('radio', {name: 'Assisting'})).toBeChecked();
});

test('a form that was preloaded yesterday opens with today’s date', async () => {
  await renderWithPreloadedForm();
  jest.setSystemTime(new Date('2027-01-15T08:00:00'));
  await waitForNextSync();
  await pressButton('Log case');
  expect(screen.getByRole('button', {name: 'Date: Today, Jan 15'})).toBeOnTheScreen();
});

describe('after Save in the preloaded form', () => {
  beforeEach(async () => {
    await renderWithPreloadedForm();
    await waitForNextPreload();
    await pressButton('Log case');
    await waitForNextPreload();
    await completeForm();
    await pressButton('Save');
  });

  test('the preloaded Case detail shows only the new case', () => {
    expect(screen.getByRole('heading', {name: 'PPV + ILM peel'})).toBeOnTheScreen();
    expect(screen.queryByText('Shave the base')).toBeNull();
  });

  test('the preloaded Cases list has the new case', async () => {
    await pressButton('Done');
    await openTab('Cases');
    expect(screen.getByRole('heading', {name: 'Today · 1 case'})).toBeOnTheScreen();
  });

  test('Log another opens an empty form', async () => {
    await waitForNextPreload();
    await pressButton('Log another');
    expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('');
  });
});
