import {bubbleTamponade} from '../../domain/games/bubbleTamponade';
import {COLLISION_PENALTY_SECONDS, floaterFlap} from '../../domain/games/floaterFlap';
import {laserTear} from '../../domain/games/laserTear';
import {BubblePreview, BubbleScene} from './scenes/BubbleScene';
import {FloaterPreview, FloaterScene} from './scenes/FloaterScene';
import {LaserPreview, LaserScene} from './scenes/LaserScene';

const listSealCounts = (state) => [
  {label: 'Sealed', count: state.sealedCount},
  {label: 'Detached', count: state.detachedCount},
];

/** `id` is the API's name for the game. `Scene` draws a state of `rules`, and `Preview` is a still illustration. */
export const GAMES = [
  {
    id: 'laser_tear',
    title: 'Laser the Tear',
    instruction: 'Tap to ring the tear. Stay clear of the macula.',
    tips: {
      controls: 'Tap the teal marker to work your way around the tear.',
      combo: 'Even spacing builds your combo.',
      penalty: 'Macula, disc and vessel hits cost you.',
      keyboard: 'The arrow keys move the red beam. Space fires.',
    },
    rules: laserTear,
    Scene: LaserScene,
    Preview: LaserPreview,
    listResultCounts: listSealCounts,
  },
  {
    id: 'floater_flap',
    title: 'Floater Flap',
    instruction: 'Tap to keep the floater between the strands.',
    tips: {
      controls: 'Tap anywhere to rise. Catch golden asteroid bodies.',
      combo: 'Clean passes build your combo.',
      penalty: `Each snag costs ${COLLISION_PENALTY_SECONDS} seconds.`,
      keyboard: 'Space also lifts the floater.',
    },
    rules: floaterFlap,
    Scene: FloaterScene,
    Preview: FloaterPreview,
    listResultCounts: (state) => [
      {label: 'Clean passes', count: state.clearedCount},
      {label: 'Asteroids', count: state.asteroidCount},
    ],
  },
  {
    id: 'bubble_tamponade',
    title: 'Bubble Tamponade',
    instruction: 'Drag to hold the bubble over each break.',
    tips: {
      controls: 'Drag anywhere to hold the bubble over each break. Gas rises, so aim low.',
      combo: 'Sealing without a slip builds your combo.',
      penalty: 'Hit the wall hard and you get fish eggs.',
      keyboard: 'The arrow keys also steer.',
    },
    rules: bubbleTamponade,
    Scene: BubbleScene,
    Preview: BubblePreview,
    listResultCounts: listSealCounts,
  },
];

export const findGame = (gameId) => GAMES.find((game) => game.id === gameId);
