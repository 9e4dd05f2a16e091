import {screen} from '@testing-library/react-native';
import {createScoreRoutes} from '../../../../testing/breakRoom';
import {chooseOption, pressRole, renderApp} from '../../../../testing/renderApp';

jest.mock('../loadScreens');

const LEADER = {rank: 1, displayName: 'Owen Park', programName: 'Harborview', score: 9000, isOwn: false};
const OWN_ENTRY = {rank: 2, displayName: 'Maya Raman', programName: 'Lakeside', score: 1240, isOwn: true};

async function renderLeaderboard(leaderboard = {items: [], ownEntry: null}) {
  const {routes, ownScores} = createScoreRoutes({consent: {isGranted: true, updatedAt: '2027-01-01T00:00:00.000Z'}});
  const app = await renderApp({
    path: 'break-room/scores',
    routes: {...routes, 'GET /scores/leaderboard': () => leaderboard},
  });
  return {...app, ownScores};
}

test('the row of the user is highlighted', async () => {
  await renderLeaderboard({items: [LEADER, OWN_ENTRY], ownEntry: OWN_ENTRY});
  expect(screen.getByLabelText('Rank 2 · Maya Raman (you) · Lakeside · 1,240')).toHaveStyle({
    backgroundColor: '#dcf7f7',
  });
});

test('a user below the top 20 sees their own rank', async () => {
  await renderLeaderboard({items: [LEADER], ownEntry: {...OWN_ENTRY, rank: 34}});
  expect(screen.getByLabelText(/^Rank 34 · Maya Raman/)).toBeOnTheScreen();
});

test('the chosen game and scope select the leaderboard', async () => {
  const {server} = await renderLeaderboard();
  await chooseOption('Floater Flap');
  await chooseOption('All programs');
  expect(server.listRequests('GET /scores/leaderboard').at(-1).query).toEqual({game: 'floater_flap', scope: 'global'});
});

test('an empty leaderboard offers to play its game', async () => {
  await renderLeaderboard();
  await pressRole('button', 'Play');
  expect(screen.getByRole('heading', {name: 'Laser the Tear'})).toBeOnTheScreen();
});

test('the switch takes the user off the leaderboards', async () => {
  const {ownScores} = await renderLeaderboard();
  await pressRole('switch', 'Show me on the boards');
  expect(ownScores.consent.isGranted).toBe(false);
});

test('the leaderboard reloads after a change of consent', async () => {
  const {server} = await renderLeaderboard({items: [OWN_ENTRY], ownEntry: OWN_ENTRY});
  server.setRoute('GET /scores/leaderboard', () => ({items: [], ownEntry: null}));
  await pressRole('switch', 'Show me on the boards');
  expect(await screen.findByText('No scores yet')).toBeOnTheScreen();
});
