import {buildPickedFile} from '../../../../testing/spreadsheets';
import {parseCsv} from './csv';
import {readSheets} from './readSheets';
import {buildTable} from './table';

const HEADER = 'Date,Procedure,Diagnosis\n';
const ROW = '2026-07-14,PPV,VH\n';

const parseTable = (text) => buildTable(parseCsv(text));
const readText = async (text, fields) => buildTable((await readSheets(buildPickedFile(text, fields)))[0].rows);
const listRowNumbers = (text) => parseTable(text).rows.map(({rowNumber}) => rowNumber);

test('row numbers count titles and empty rows, and not line breaks in a cell', () => {
  expect(listRowNumbers(`My log\n\n${HEADER}2026-07-14,PPV,"VH\ntear"\n,,\n${ROW}`)).toEqual([4, 6]);
});

test('a file without a header keeps its first row', () => {
  expect(parseTable('2026-07-14,Surgeon,Hospital\n2026-07-15,Assist,Hospital')).toMatchObject({
    headers: ['Column 1', 'Column 2', 'Column 3'],
    rows: [{rowNumber: 1}, {rowNumber: 2}],
  });
});

test('omits the empty columns after the last one in use', () => {
  expect(parseTable('Date,Procedure,,,\n2026-07-14,PPV,VH,,').headers).toEqual(['Date', 'Procedure', 'Column 3']);
});

test('finds unrecognized headers below a title', () => {
  expect(parseTable('OP-Katalog\nDatum;Eingriff;Befund\n14.07.2026;PPV;VH').headers).toEqual([
    'Datum',
    'Eingriff',
    'Befund',
  ]);
});

test.each([
  ['text', '2026-07-14,PPV,VH,tear'],
  ['an empty last cell', '2026-07-14,PPV,SB,'],
])('marks a row whose unquoted comma shifts %s past the header', (_description, row) => {
  expect(parseTable(HEADER + ROW + ROW + row).rows.map(({hasExtraCells}) => hasExtraCells)).toEqual([
    false,
    false,
    true,
  ]);
});

test('refuses an unbalanced quote and names its row', async () => {
  await expect(readText(`${HEADER}${ROW}2026-07-14,"PPV,VH\n${ROW}`)).rejects.toMatchObject({
    code: 'invalid_quotes',
    rowNumber: 3,
  });
});

test.each(['', '\n\n', ',,,', HEADER])('refuses %j, which has no rows', async (text) => {
  await expect(readText(text)).rejects.toMatchObject({code: 'no_rows'});
});

test('accepts 20,000 rows among empty ones', () => {
  expect(parseTable(HEADER + `${ROW},,\n`.repeat(20_000)).rows).toHaveLength(20_000);
});

test('refuses 20,001 rows', async () => {
  await expect(readText(HEADER + ROW.repeat(20_001))).rejects.toMatchObject({code: 'too_many_rows'});
});

test.each([
  ['too_large', {byteCount: 10 * 1024 * 1024 + 1}],
  ['unsupported_workbook', {name: 'Log.XLS'}],
  ['unsupported_workbook', {name: 'Log.numbers'}],
])('refuses with %s before reading %j', async (code, fields) => {
  const file = buildPickedFile(HEADER + ROW, fields);
  await expect(readSheets(file)).rejects.toMatchObject({code});
  expect(file.readText).not.toHaveBeenCalled();
});

test('refuses a file that does not decode as UTF-8', async () => {
  const fields = {readText: () => Promise.reject(new Error('Invalid continuation byte'))};
  await expect(readText('', fields)).rejects.toMatchObject({code: 'not_utf8'});
});

test('refuses UTF-16 without a byte order mark', async () => {
  await expect(readText(Buffer.from(HEADER + ROW, 'utf16le').toString())).rejects.toMatchObject({code: 'not_utf8'});
});
