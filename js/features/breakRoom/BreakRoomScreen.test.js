import {screen} from '@testing-library/react-native';
import {createScoreRoutes} from '../../../testing/breakRoom';
import {pressButton, renderApp} from '../../../testing/renderApp';
import {createLazyScreen} from './createLazyScreen';
import {loadScreens} from './loadScreens';
import {breakRoomRoutes} from './routes';

jest.mock('./loadScreens');

const renderMenu = (ownScores) => renderApp({path: 'break-room', routes: createScoreRoutes(ownScores).routes});

// A lazy screen stays loaded, so each test gets a new one.
beforeEach(() => {
  const BreakRoomScreen = createLazyScreen('BreakRoomScreen');
  breakRoomRoutes[0].getComponent = () => BreakRoomScreen;
});

test('a skeleton shows while the games load', async () => {
  loadScreens.mockReturnValueOnce(new Promise(() => {}));
  await renderMenu();
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('Retry loads the games after a failed download', async () => {
  loadScreens.mockRejectedValueOnce(new Error('Loading chunk breakRoom failed'));
  await renderMenu();
  await pressButton('Retry');
  expect(screen.getAllByRole('button', {name: /No score yet/})).toHaveLength(3);
});

test('a tile shows the best score from another device', async () => {
  await renderMenu({items: [{game: 'floater_flap', score: 1240}]});
  expect(screen.getByRole('button', {name: /^Floater Flap/})).toHaveTextContent(/Best 1,240/);
});

test.each([
  ['Laser the Tear', 'Tap to ring the tear. Stay clear of the macula.'],
  ['Floater Flap', 'Tap to keep the floater between the strands.'],
  ['Bubble Tamponade', 'Drag to hold the bubble over each break.'],
])('the tile of %s opens it with its instruction', async (title, instruction) => {
  await renderMenu();
  await pressButton(new RegExp(`^${title}`));
  expect(screen.getByRole('application', {name: instruction})).toBeOnTheScreen();
});
