import {countAddedCredit, previewFile, previewRows} from '../../../../testing/spreadsheets';
import {countDecisions} from '../analysis';
import {countRecords} from '../preview';

const previewActivity = (text) => previewFile(`Date,Activity\n2026-07-14,"${text}"`);

test.each([
  [
    {Procedure: 'Intravitreal injection', Count: '14'},
    {caseCount: 0, activityCount: 14},
  ],
  [{Procedure: 'Avastin x 12'}, {caseCount: 0, activityCount: 12}],
  [
    {Procedure: 'Avastin', Attending: ''},
    {caseCount: 0, activityCount: 1},
  ],
  [{Procedure: 'Avastin'}, {caseCount: 1, activityCount: 0}],
  [
    {Procedure: 'PRP', Count: '3', Role: 'Assisting'},
    {caseCount: 3, activityCount: 0},
  ],
  [
    {Procedure: 'PPV', Count: '2'},
    {caseCount: 2, activityCount: 0},
  ],
])('the row %j adds %j', async (cells, expected) => {
  expect(countRecords((await previewRows([cells])).ready)).toEqual(expected);
});

test.each([
  ['Journal club', 'didactic'],
  ['FA conference', 'didactic'],
  ['Annual meeting', 'conference'],
  ['Poster on PPV outcomes at the annual meeting', 'presentation'],
  ['Case report', 'publication'],
  ['B-scan', 'diagnostic'],
  ['Diagnostics', 'diagnostic'],
  ['Lasers', 'laser'],
  ['Eylea', 'injection'],
])('"%s" is a %s activity', async (text, type) => {
  expect((await previewActivity(text)).ready).toMatchObject([{activity: {type}}]);
});

test('a laser keeps its type', async () => {
  expect((await previewActivity('PRP')).ready).toMatchObject([{activity: {laserType: 'prp'}}]);
});

test('a sheet of activities asks for no role, location, attending or diagnosis', async () => {
  expect(countDecisions((await previewActivity('Avastin')).analysis)).toBe(0);
});

test('a tally sheet has a column for each activity', async () => {
  const preview = await previewFile('Date,Injections,PRP,LRP\n2026-07-14,14,2,0\n2026-07-15,9,,1\nTotal,23,2,1');
  expect(countAddedCredit(preview)).toEqual({injection: 23, laser: 3});
});

test('the tally of a month is dated on its first day', async () => {
  expect((await previewFile('Month,Lasers\nAug-26,11')).readyValues).toMatchObject([{surgeryDate: '2026-08-01'}]);
});

test('a tally sheet can count operations by role', async () => {
  const preview = await previewFile('Date,Site,Attending,PPV primary,PPV assist\n2026-07-14,Location A,Ada Okafor,3,2');
  expect(preview.ready).toMatchObject([
    {count: 3, values: {role: 'primary'}},
    {count: 2, values: {role: 'assisting'}},
  ]);
});

test('one cell can list several counts', async () => {
  expect(countAddedCredit(await previewActivity('12 Avastin, Eylea x3, 2 PRP'))).toEqual({injection: 15, laser: 2});
});

test('the billed units of a drug are not injections', async () => {
  const preview = await previewFile(
    'Date,CPT,Procedure,Qty\n2026-07-14,67028,Injection,1\n2026-07-14,J2777,Faricimab,60',
  );
  expect(countAddedCredit(preview)).toEqual({injection: 1});
});

test('the undated last row of a tally sheet is not added, because it can be a sum', async () => {
  const preview = await previewFile('Date,Injections\n2026-07-14,14\n2026-07-15,9\n,23');
  expect(countAddedCredit(preview)).toEqual({injection: 23});
});

test('an assisted laser without a procedure earns no primary credit', async () => {
  expect(countAddedCredit(await previewRows([{Procedure: 'Laser', Diagnosis: '', Role: 'Assisting'}]))).toEqual({});
});
