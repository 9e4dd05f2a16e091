import {screen} from '@testing-library/react-native';
import {renderApp} from '../../../testing/renderApp';

const HOUR_MS = 60 * 60 * 1000;

const renderWithStatusHandler = (handleStatus) =>
  renderApp({path: 'dashboard', routes: {'GET /sync/status': handleStatus}});

function renderWithClockOffset(offsetHours) {
  return renderWithStatusHandler(async (request, getStatus) => ({
    ...(await getStatus(request)),
    serverTime: new Date(Date.now() - offsetHours * HOUR_MS).toISOString(),
  }));
}

test.each([
  [365 * 24, /clock is about a year ahead/],
  [-3, /clock is about 3 hours behind/],
])('a clock offset of %i hours is reported', async (offsetHours, message) => {
  await renderWithClockOffset(offsetHours);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a clock offset of half an hour is not reported', async () => {
  await renderWithClockOffset(0.5);
  expect(screen.queryByText(/clock is about/)).not.toBeOnTheScreen();
});

test('an app that was suspended during the request reports no offset', async () => {
  await renderWithStatusHandler(async (request, getStatus) => {
    const status = await getStatus(request);
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    return status;
  });
  expect(screen.queryByText(/clock is about/)).not.toBeOnTheScreen();
});
