import {buildFellowLog} from '../../../testing/oversightFixtures';
import {UNASSIGNED_ATTENDING} from '../feedback/unassignedCases';
import {computeInsights} from '../progress/insights';
import {normalizeName} from '../text/attendingNames';
import {listProgramTotals} from './programTotals';

const LINKED_ATTENDING = {key: '6f1c2a34-9b7d-4e58-a0c3-5d2e8f7b1a90', name: 'Ada Okafor'};

const buildLog = (fellowName, attending) =>
  buildFellowLog(fellowName, {procedures: {PPV: [3, 1]}, attendingCounts: [{...attending, primary: 3, assisting: 1}]});

const getTotals = (logs) => Object.fromEntries(listProgramTotals(computeInsights(logs)));

test('the totals cover all fellows', () => {
  expect(getTotals([buildLog('Hana Cho', LINKED_ATTENDING), buildLog('Maya Raman', LINKED_ATTENDING)])).toEqual({
    Cases: '8',
    'Primary share': '75%',
    Fellows: '2',
    'Linked attendings': '1',
  });
});

test.each([{key: normalizeName('Dr Okafer-Lee'), name: 'Dr Okafer-Lee'}, UNASSIGNED_ATTENDING])(
  '$name is not counted as a linked attending',
  (attending) => {
    expect(getTotals([buildLog('Hana Cho', attending)])['Linked attendings']).toBe('0');
  },
);
