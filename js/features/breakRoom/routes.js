import {createLazyScreen} from './createLazyScreen';

const BreakRoomScreen = createLazyScreen('BreakRoomScreen');
const GameScreen = createLazyScreen('GameScreen');
const HighScoresScreen = createLazyScreen('HighScoresScreen');

export const breakRoomRoutes = [
  {
    name: 'BreakRoom',
    path: 'break-room',
    title: 'Break room',
    getComponent: () => BreakRoomScreen,
    access: 'play_games',
  },
  {
    name: 'Game',
    path: 'break-room/play/:gameId',
    title: 'Break room',
    getComponent: () => GameScreen,
    access: 'play_games',
    // Swipe-back would capture a drag that starts near the edge.
    options: {gestureEnabled: false},
  },
  {
    name: 'HighScores',
    path: 'break-room/scores',
    title: 'High scores',
    getComponent: () => HighScoresScreen,
    access: 'play_games',
  },
];
