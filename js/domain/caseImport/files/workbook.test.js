import {buildWorkbook} from '../../../../testing/spreadsheets/workbook';
import {parseWorkbook} from './workbook';

const parseSheet = (rows) => parseWorkbook(buildWorkbook({Log: rows}));

test('reads text, numbers and dates as text', async () => {
  expect(await parseSheet([['Muñoz & O’Neil', 67108, '2026-07-14']])).toEqual([
    {name: 'Log', rows: [['Muñoz & O’Neil', '67108', '2026-07-14']]},
  ]);
});

test('the first and last minute of a day keep their date', async () => {
  expect(await parseSheet([['2026-07-14T00:00Z', '2026-07-14T23:59Z']])).toMatchObject([
    {rows: [['2026-07-14', '2026-07-14']]},
  ]);
});

test.each([
  ['expands past 40 MB', ' '.repeat(41 * 1024 * 1024)],
  ['has a value in its last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
  ['has an impossible row number', '<row r="999999999"></row>'],
])('refuses a workbook that %s', async (_description, xml) => {
  await expect(parseSheet(xml)).rejects.toMatchObject({code: 'workbook_too_large'});
});

test('accepts a formatted empty cell far from the data', async () => {
  const xml = '<row r="1"><c r="A1"><v>1</v></c></row><row r="5000"><c r="XFD5000" s="1"/></row>';
  expect(await parseSheet(xml)).toMatchObject([{rows: [['1']]}]);
});

test('refuses a truncated file', async () => {
  await expect(parseWorkbook(buildWorkbook({Log: [['Date']]}).slice(0, 200))).rejects.toMatchObject({
    code: 'invalid_workbook',
  });
});
