import {buildActivity, buildCase} from '../../../testing/fixtures';
import {listRowNumbers, previewRows} from '../../../testing/spreadsheets';

const previewAgainstCase = (cells, fields) => previewRows([cells], {cases: [buildCase(fields)]});

test('two identical rows are two cases', async () => {
  expect(listRowNumbers((await previewRows([{}, {}])).ready)).toEqual([2, 3]);
});

test('one logged case accounts for one of two identical rows', async () => {
  expect(listRowNumbers((await previewRows([{}, {}], {cases: [buildCase()]})).ready)).toEqual([3]);
});

test.each([
  [{Diagnosis: 'MAC-OFF\u00a0RRD'}, {}],
  [{Attending: 'Dr. Okafer'}, {}],
  [{Attending: 'Claire O’Neil'}, {attendingName: "Claire O'Neil"}],
  [{'Patient code': 'A1'}, {patientCode: null}],
  [{'Patient code': ''}, {patientCode: 'A1'}],
])('the row %j is the logged case %j', async (cells, fields) => {
  expect((await previewAgainstCase(cells, fields)).duplicates).toMatchObject([{duplicate: {isExact: true}}]);
});

test.each([
  {Diagnosis: 'Retinal detachment with single break'},
  {Procedure: 'PPV/SB'},
  {Location: 'Location B'},
  {Attending: 'Retina attending'},
  {Role: 'Assist'},
  {'Patient code': '4821'},
  {'Patient code': 'A1', Procedure: 'PPV', Diagnosis: 'VH'},
])('a row that differs by %j is probably the logged case', async (cells) => {
  expect((await previewAgainstCase(cells, {patientCode: 'A1'})).duplicates).toMatchObject([
    {duplicate: {isExact: false}},
  ]);
});

test.each([
  {Date: '2027-01-11'},
  {Procedure: 'PPV', Diagnosis: 'VH'},
  {Procedure: 'SB'},
  {Attending: 'Luis Muñoz'},
  {'Patient code': 'A2'},
  {Eye: 'OS'},
])('a row that differs by %j is another case', async (cells) => {
  expect((await previewAgainstCase(cells, {patientCode: 'A1', eye: 'right'})).ready).toHaveLength(1);
});

test('an exact match has priority over an earlier probable one', async () => {
  const {duplicates} = await previewRows([{Procedure: 'PPV/SB'}, {}], {cases: [buildCase()]});
  expect(listRowNumbers(duplicates)).toEqual([3]);
});

test('an equal patient code has priority over a blank one', async () => {
  const {duplicates} = await previewRows([{}, {'Patient code': 'A1'}], {cases: [buildCase({patientCode: 'A1'})]});
  expect(listRowNumbers(duplicates)).toEqual([3]);
});

test('a count is reduced by the activities of its day', async () => {
  const preview = await previewRows([{Procedure: 'IVI', Count: '14'}], {
    activities: [buildActivity(), buildActivity()],
  });
  expect(preview).toMatchObject({ready: [{count: 12}], duplicates: [{count: 2}]});
});

test('a count is reduced by an injection that was logged as a case', async () => {
  const {ready} = await previewAgainstCase({Procedure: 'IVI', Count: '14'}, {procedureId: 'Intravitreal injection'});
  expect(ready).toMatchObject([{count: 13}]);
});

test('an injection that was logged as an activity is not added as a case', async () => {
  expect((await previewRows([{Procedure: 'IVI'}], {activities: [buildActivity()]})).ready).toEqual([]);
});
