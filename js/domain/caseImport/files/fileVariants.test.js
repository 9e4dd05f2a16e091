import moment from 'moment';
import Papa from 'papaparse';
import {previewFile, readSample} from '../../../../testing/spreadsheets';

const CLEAN_TEXT = readSample('fellowLog.csv');
const CLEAN_ROWS = Papa.parse(CLEAN_TEXT.trim()).data;
const FIELDS = ['surgeryDate', 'procedureId', 'diagnosis', 'role', 'locationId', 'attendingName', 'patientCode'];
const EXPECTED_CASES = [
  ['2026-07-14', 'PPV + SB', 'Mac-off RRD, superior tear', 'primary', 'Location A', 'Luis Muñoz', 'A1'],
  ['2026-08-03', 'PPV + ILM peel', 'Macular hole', 'assisting', 'Location B', 'Ada Okafor', 'A2'],
  ['2026-09-21', 'Oil removal', 'Retained oil', 'primary', 'Location A', "Claire O'Neil", ''],
  ['2026-12-01', 'Scleral buckle', '"Chronic" dialysis', 'assisting', 'Closed clinic', 'Ada Okafor', 'B7'],
];

const formatDates = (pattern) => CLEAN_TEXT.replace(/^\d{4}-\d\d-\d\d/gm, (date) => moment(date).format(pattern));
const formatCells = (formatCell) => CLEAN_ROWS.map((cells) => cells.map(formatCell).join(',')).join('\n');
const SEMICOLON_TEXT = Papa.unparse(CLEAN_ROWS, {delimiter: ';'});

test.each([
  ['no change', CLEAN_TEXT],
  ['semicolons', SEMICOLON_TEXT],
  ['a separator directive', `sep=;\n${SEMICOLON_TEXT}`],
  ['tabs', Papa.unparse(CLEAN_ROWS, {delimiter: '\t'})],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  ['a byte order mark before a quote', `\ufeff${Papa.unparse(CLEAN_ROWS, {quotes: true})}`],
  ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
  ['title rows', `Case log, Maya Raman, MD\nDate;2027-01-14\n\n${SEMICOLON_TEXT}`],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n , ,,\n')],
  ['a repeated header', CLEAN_TEXT + CLEAN_ROWS[0].join(',')],
  ['a delimiter after each case', CLEAN_TEXT.replace(/(\d)\n/g, '$1,\n')],
  ['uppercase headers', CLEAN_TEXT.replace(/.*/, (header) => header.toUpperCase())],
  ['lowercase values', CLEAN_TEXT.replace(/PPV\/SB|SOR|Surgeon|Assist|Location ./g, (text) => text.toLowerCase())],
  ['spaces around cells and quotes', formatCells((cell) => `  ${Papa.unparse([[cell]])} `)],
  ['no-break spaces around text', formatCells((cell) => Papa.unparse([[`\u00a0${cell}\u00a0`]]))],
  ['dates like 7/14/26', formatDates('M/D/YY')],
  ['dates like 14.07.2026', formatDates('DD.MM.YYYY')],
  ['dates like 14-Jul-26', formatDates('D-MMM-YY')],
  ['dates with a time', formatDates('M/D/YYYY [11:45 PM]')],
])('a file with %s gives the same cases', async (_description, text) => {
  const {readyValues, problems} = await previewFile(text);
  expect(problems).toEqual([]);
  expect(readyValues.map((values) => FIELDS.map((field) => values[field]))).toEqual(EXPECTED_CASES);
});
