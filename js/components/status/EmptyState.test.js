import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {renderApp} from '../../../testing/renderApp';

test.each([
  [403, 0],
  [404, 0],
  [503, 1],
])('a screen whose request answers %i shows the cause and %i Retry buttons', async (status, expectedCount) => {
  await renderApp({
    path: 'privacy',
    routes: {'GET /privacy': () => buildErrorResponse(status, {message: 'The cause.'})},
  });
  expect(screen.getByText('The cause.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', {name: 'Retry'})).toHaveLength(expectedCount);
});
