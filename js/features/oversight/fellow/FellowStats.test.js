import {screen} from '@testing-library/react-native';
import {buildAccount, CATALOG, FELLOWSHIP, TODAY} from '../../../../testing/fixtures';
import {buildFellowLog, buildHistory, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {chooseOption, pressButton, pressRole, renderApp} from '../../../../testing/renderApp';

const mayaLog = buildFellowLog('Maya Raman');
const graduateLog = buildFellowLog('Elena Petrova', {
  procedures: {PPV: [41, 9]},
  fellow: {
    isCurrent: false,
    fellowship: {...FELLOWSHIP, start: '2024-07-01', end: '2026-06-30', lastDate: '2026-06-30'},
  },
});

function renderStats(earlierFellows = []) {
  return renderApp({
    path: 'fellows/maya?section=stats',
    account: buildAccount('director'),
    routes: {
      ...buildStaffRoutes([mayaLog]),
      'GET /oversight/fellows/maya': () => ({
        today: TODAY,
        requirements: CATALOG.requirements,
        log: mayaLog,
        history: buildHistory(mayaLog),
      }),
      'GET /oversight/fellows/maya/earlier-fellows': () => ({items: earlierFellows}),
    },
  });
}

test('the comparison gives an earlier fellow’s count at the same point of training', async () => {
  await renderStats([{fellow: graduateLog.fellow, history: buildHistory(graduateLog, '2024-12-01')}]);
  await pressRole('switch', 'Compare with earlier fellows');
  expect(await screen.findByLabelText('Elena Petrova · Class of 2026: 41')).toBeOnTheScreen();
});

test('a program’s first fellow has nobody to be compared with', async () => {
  await renderStats();
  await pressRole('switch', 'Compare with earlier fellows');
  expect(await screen.findByText('No earlier fellow in Plana has a log that reaches month 7.')).toBeOnTheScreen();
});

test('staff have no Complications card', async () => {
  await renderStats();
  expect(screen.getByRole('heading', {name: /Case mix|Complications/})).toHaveTextContent('Case mix');
});

test('a group of the case mix opens the fellow’s cases of that group', async () => {
  await renderStats();
  await pressButton(/^Buckle alone:/);
  expect(screen.getByRole('button', {name: 'Group filter: Buckle alone'})).toBeOnTheScreen();
});

test('a requirement that only activities count toward opens Activities, even at a count of 0', async () => {
  await renderStats();
  await chooseOption('ASRS');
  await pressButton(/^Didactics/);
  expect(screen.getByRole('radio', {name: 'Activities'})).toBeChecked();
});
