import {buildCase} from '../../../testing/fixtures';
import {getFigures, getProcedure} from '../../../testing/progress';
import {summarizeComplications} from './complications';

const cases = [
  buildCase({complicationKeys: ['lens_touch', 'iatrogenic_tear']}),
  buildCase({complicationKeys: ['iatrogenic_tear']}),
  buildCase(),
  buildCase({procedureId: 'PPV + ILM peel'}),
];
const rows = summarizeComplications(cases, getProcedure, getFigures(cases).groups);

test('a case with two complications counts once in its group', () => {
  expect(rows).toMatchObject([{name: 'Detachment', affectedCount: 2, caseCount: 3}]);
});

test('the most frequent complication is first', () => {
  expect(rows[0].kinds).toEqual([
    {label: 'Iatrogenic tear', count: 2},
    {label: 'Lens touch', count: 1},
  ]);
});
