import {screen} from '@testing-library/react-native';
import {advanceTime, createScoreRoutes, playLaserRound} from '../../../../testing/breakRoom';
import {pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

jest.mock('../loadScreens');

const CONSENT_QUESTION = 'Put your scores on the boards?';

async function renderLaserGame(serverScores) {
  const {routes, ownScores} = createScoreRoutes(serverScores);
  return {...(await renderApp({path: 'break-room/play/laser_tear', routes})), ownScores};
}

test('the first score asks for consent', async () => {
  await renderLaserGame();
  await playLaserRound();
  expect(screen.getByText(CONSENT_QUESTION)).toBeOnTheScreen();
});

test('no consent is sent until the user answers', async () => {
  const {ownScores} = await renderLaserGame();
  await playLaserRound();
  expect(ownScores).toEqual({items: [{game: 'laser_tear', score: 10}], consent: null});
});

test.each([
  ['Share', true],
  ['Keep private', false],
])('"%s" sends isGranted as %s', async (label, expected) => {
  const {ownScores} = await renderLaserGame();
  await playLaserRound();
  await pressButton(label);
  expect(ownScores.consent.isGranted).toBe(expected);
});

test('a user who has declined is not asked again', async () => {
  await renderLaserGame({consent: {isGranted: false, updatedAt: '2027-01-01T00:00:00.000Z'}});
  await playLaserRound();
  expect(screen.queryByText(CONSENT_QUESTION)).toBeNull();
});

test('a score made offline says that it uploads later', async () => {
  const {services} = await renderLaserGame();
  await runAndFlush(() => services.connectivity.setOnline(false));
  await playLaserRound();
  await advanceTime(1500);
  expect(screen.getByText(/^Your score is saved on this device/)).toBeOnTheScreen();
});

test('Retry saves a score after a failed storage write', async () => {
  const {services, ownScores} = await renderLaserGame();
  const setMany = jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('The disk is full'));
  await playLaserRound();
  setMany.mockRestore();
  await pressButton('Retry');
  expect(ownScores.items).toEqual([{game: 'laser_tear', score: 10}]);
});
