import {screen} from '@testing-library/react-native';
import {buildAccount, buildCase, FELLOWSHIP} from '../../../testing/fixtures';
import {pressButton, renderApp} from '../../../testing/renderApp';

const records = {
  cases: [
    buildCase({procedureId: 'PPV + SB', diagnosis: 'Counted'}),
    buildCase({procedureId: 'PPV + SB', diagnosis: 'Assisted', role: 'assisting'}),
    buildCase({procedureId: 'PPV', diagnosis: 'Unrelated'}),
  ],
};

test('a requirement opens only the records that count toward it', async () => {
  await renderApp({path: 'stats', records});
  await pressButton(/^Scleral buckle/);
  expect(screen.getByText(/ · Okafor$/)).toHaveTextContent('Counted · Primary · Okafor');
});

test.each([
  [false, 1],
  [true, 0],
])('with requirementsConfirmed %s, the starter notice appears %i times', async (requirementsConfirmed, expected) => {
  await renderApp({
    path: 'stats',
    records,
    account: buildAccount('fellow', {fellowship: {...FELLOWSHIP, requirementsConfirmed}}),
  });
  expect(screen.queryAllByText('Starter targets, not yet confirmed by your program')).toHaveLength(expected);
});
