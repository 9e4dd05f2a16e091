import {fireEvent, screen} from '@testing-library/react-native';
import {Animated} from 'react-native';
import {pressButton, runAndFlush} from './renderApp';

/** Returns stand-ins for the /scores routes, and `ownScores`, which holds what they have stored. */
export function createScoreRoutes({items = [], consent = null} = {}) {
  const ownScores = {items, consent};
  const routes = {
    'GET /scores': () => ownScores,
    'GET /scores/leaderboard': () => ({items: [], ownEntry: null}),
    'POST /scores': ({body}) => {
      ownScores.items = [...ownScores.items.filter(({game}) => game !== body.game), body];
    },
    'PUT /scores/consent': ({body}) => {
      ownScores.consent = body;
    },
  };
  return {ownScores, routes};
}

export const advanceTime = (durationMs) => runAndFlush(() => jest.advanceTimersByTime(durationMs));

export async function finishCountdown() {
  for (let step = 0; step < 3; step++) {
    await advanceTime(700);
  }
}

const getSurface = () => screen.getByRole('application');

/** Starts the open game on a surface where one point is one field unit. */
export async function startRound() {
  await runAndFlush(() => fireEvent(getSurface(), 'layout', {nativeEvent: {layout: {width: 360, height: 416}}}));
  await pressButton('Start');
  await finishCountdown();
}

/** Returns the position of a sprite relative to its parent, from the values that the native driver receives. */
export function getSpritePosition(testId) {
  const view = screen.UNSAFE_getAllByType(Animated.View).find(({props}) => props.testID === testId);
  const [{translateX}, {translateY}] = view.props.style.at(-1).transform;
  return {x: translateX.toJSON(), y: translateY.toJSON()};
}

export const sendSurfaceEvent = (eventName, nativeEvent) =>
  runAndFlush(() => fireEvent(getSurface(), eventName, {nativeEvent}));

export async function tapLaserGuide() {
  const {x, y} = getSpritePosition('laser-guide');
  await sendSurfaceEvent('responderStart', {locationX: 180 + x, locationY: 180 + y});
  await advanceTime(200);
}

/** Plays Laser the Tear from its introduction to its result screen, for a score of 10. */
export async function playLaserRound() {
  await startRound();
  await tapLaserGuide();
  await advanceTime(60_000);
  await advanceTime(1300);
}
