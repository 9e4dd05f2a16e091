import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  advanceTime,
  createScoreRoutes,
  finishCountdown,
  getSpritePosition,
  playLaserRound,
  sendSurfaceEvent,
  startRound,
  tapLaserGuide,
} from '../../../../testing/breakRoom';
import {pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';
import {laserTear} from '../../../domain/games/laserTear';
import {MovingView} from '../../../platform/phone/MovingView';

jest.mock('../loadScreens');

function renderGame(gameId = 'laser_tear', ownScores = undefined) {
  AppState.addEventListener.mockClear();
  return renderApp({path: `break-room/play/${gameId}`, routes: createScoreRoutes(ownScores).routes});
}

async function renderRunningGame(gameId) {
  await renderGame(gameId);
  await startRound();
}

test('the clock waits for the countdown', async () => {
  await renderGame();
  await pressButton('Start');
  await advanceTime(700);
  await advanceTime(700);
  expect(screen.getByTestId('Time')).toHaveTextContent('1:00');
});

test('the clock runs after the countdown', async () => {
  await renderRunningGame();
  await advanceTime(5500);
  expect(screen.getByTestId('Time')).toHaveTextContent('0:55');
});

test('a tap on the guide scores', async () => {
  await renderRunningGame();
  await tapLaserGuide();
  expect(screen.getByTestId('Score')).toHaveTextContent('10');
});

test('a drag below the eye moves the bubble by the same distance', async () => {
  await renderRunningGame('bubble_tamponade');
  await sendSurfaceEvent('responderGrant', {pageX: 100, pageY: 700});
  await sendSurfaceEvent('responderMove', {pageX: 160, pageY: 700});
  await advanceTime(5000);
  expect(getSpritePosition('bubble').x).toBeCloseTo(60, 0);
});

test('Space lifts the floater', async () => {
  await renderRunningGame('floater_flap');
  await sendSurfaceEvent('keyDown', {key: ' '});
  await advanceTime(320);
  expect(getSpritePosition('floater').y).toBeLessThan(-35);
});

test('a frame moves the sprites without rendering them', async () => {
  const renderMovingView = jest.fn(MovingView);
  const {routes} = createScoreRoutes();
  await renderApp({path: 'break-room/play/floater_flap', routes, services: {MovingView: renderMovingView}});
  await startRound();
  renderMovingView.mockClear();
  await advanceTime(1000);
  expect(getSpritePosition('lower-strand').x).toBeLessThan(30);
  expect(renderMovingView).not.toHaveBeenCalled();
});

test('a key that is held at a pause is released on Resume', async () => {
  await renderRunningGame('bubble_tamponade');
  await sendSurfaceEvent('keyDown', {key: 'ArrowDown'});
  await pressButton('Pause');
  await pressButton('Resume');
  await finishCountdown();
  await advanceTime(5000);
  expect(getSpritePosition('bubble').y).toBeLessThan(-100);
});

test('time in a pause does not count', async () => {
  await renderRunningGame();
  await advanceTime(2000);
  await pressButton('Pause');
  await advanceTime(20_000);
  await pressButton('Resume');
  await finishCountdown();
  await advanceTime(1500);
  expect(screen.getByTestId('Time')).toHaveTextContent('0:57');
});

test.each(['background', 'inactive'])('the game pauses when the app state becomes %s', async (appState) => {
  await renderRunningGame();
  await runAndFlush(() =>
    AppState.addEventListener.mock.calls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
  expect(screen.getByRole('heading', {name: 'Paused'})).toBeOnTheScreen();
});

test('going back during play pauses the game', async () => {
  await renderRunningGame();
  await pressButton('Close');
  expect(screen.getByRole('heading', {name: 'Paused'})).toBeOnTheScreen();
});

test('Close during the resume countdown pauses the round again', async () => {
  await renderRunningGame();
  await pressButton('Pause');
  await pressButton('Resume');
  await pressButton('Close');
  expect(screen.getByRole('heading', {name: 'Paused'})).toBeOnTheScreen();
});

test('the pause panel replaces the instruction', async () => {
  await renderRunningGame();
  await pressButton('Pause');
  expect(screen.queryByText(/^(Tap|Drag) to/)).toBeNull();
});

test('a laser spot plays one haptic impact', async () => {
  const {services} = await renderGame();
  await startRound();
  await tapLaserGuide();
  expect(services.haptics.playEffect.mock.calls).toEqual([['impact']]);
});

test('Quit closes a paused game', async () => {
  await renderRunningGame();
  await pressButton('Pause');
  await pressButton('Quit');
  await advanceTime(1000);
  expect(screen.queryByRole('application')).toBeNull();
});

test('the loop stops when the screen unmounts', async () => {
  await renderRunningGame();
  screen.unmount();
  const updateState = jest.spyOn(laserTear, 'updateState');
  await advanceTime(1000);
  expect(updateState).not.toHaveBeenCalled();
});

test('a first score is a new personal best', async () => {
  await renderGame();
  await playLaserRound();
  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});

test('a lower score is shown with the best', async () => {
  await renderGame('laser_tear', {items: [{game: 'laser_tear', score: 1240}]});
  await playLaserRound();
  expect(screen.getByText('Your best is 1,240')).toBeOnTheScreen();
});

test('Play again starts from a score of 0', async () => {
  await renderGame();
  await playLaserRound();
  await pressButton('Play again');
  expect(screen.getByTestId('Score')).toHaveTextContent('0');
});

test('a link to an unknown game says that it was not found', async () => {
  await renderGame('chess');
  expect(screen.getByText('Game not found')).toBeOnTheScreen();
});
