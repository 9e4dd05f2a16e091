import {screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp, runAndFlush} from '../../../testing/renderApp';

async function swipeRow(translationX) {
  const app = await renderApp({path: 'cases', records: {cases: [buildCase({id: 'case-1'})]}});
  await runAndFlush(() => fireGestureHandler(getByGestureTestId('case-1'), [{translationX, velocityX: 0}]));
  await runAndFlush(() => jest.advanceTimersByTime(500));
  return app;
}

test('Repeat on a swiped row opens a copy', async () => {
  await swipeRow(-120);
  await pressButton('Repeat');
  expect(screen.getByLabelText('Diagnosis')).toHaveDisplayValue('Mac-off RRD');
});

test('Delete on a swiped row asks first', async () => {
  await swipeRow(-120);
  await pressButton('Delete');
  expect(screen.getByRole('heading', {name: 'Delete this case?'})).toBeOnTheScreen();
});

test('a short swipe leaves the row closed', async () => {
  await swipeRow(-30);
  expect(screen.queryByRole('button', {name: 'Repeat'})).toBeNull();
});
