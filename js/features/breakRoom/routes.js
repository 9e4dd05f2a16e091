import {createLazyScreen} from './createLazyScreen';

export const breakRoomRoutes = [
  {
    name: 'BreakRoom',
    path: 'break-room',
    title: 'Break room',
    component: createLazyScreen('BreakRoomScreen'),
    access: 'play_games',
  },
  {
    name: 'Game',
    path: 'break-room/play/:gameId',
    title: 'Break room',
    component: createLazyScreen('GameScreen'),
    access: 'play_games',
    // Swipe-back would capture a drag that starts near the edge.
    options: {gestureEnabled: false},
  },
  {
    name: 'HighScores',
    path: 'break-room/scores',
    title: 'High scores',
    component: createLazyScreen('HighScoresScreen'),
    access: 'play_games',
  },
];
