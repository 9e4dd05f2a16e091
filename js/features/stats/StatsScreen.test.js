import {screen} from '@testing-library/react-native';
import {buildAccount, buildCase, CATALOG, FELLOWSHIP} from '../../../testing/fixtures';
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
  expect(screen.getByText(/ · Okafor · /)).toHaveTextContent('Primary · Okafor · Counted');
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

describe('with one ASRS requirement that accepts any role', () => {
  const catalog = {...CATALOG, requirements: [{...CATALOG.requirements[0], body: 'ASRS', role: 'any'}]};

  test('the requirement shows without a choice of ASRS', async () => {
    await renderApp({path: 'stats', records, catalog});
    expect(screen.getByRole('button', {name: 'Vitrectomy'})).toHaveTextContent(/3 \/ 100/);
  });

  test('the requirement names the primary count that its pace uses', async () => {
    await renderApp({path: 'stats/vitrectomy', records, catalog});
    expect(screen.getByText(/^2 as primary · /)).toBeOnTheScreen();
  });
});
