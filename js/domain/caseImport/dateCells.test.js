import {inferDateOrder, parseDateCell, resolveDate} from './dateCells';

const readDate = (text, dateOrder = null) => resolveDate(parseDateCell(text), dateOrder);
const inferOrder = (texts) => inferDateOrder(texts.map(parseDateCell));

test.each([
  '2026-07-14',
  '2026/7/14',
  '20260714',
  '7/14/26',
  '07-14-2026',
  '14/7/26',
  '14.07.2026',
  '14. 7. 2026',
  '14-Jul-26',
  '14JUL2026',
  '14 July 2026',
  'Jul 14, 2026',
  'Tuesday, July 14th, 2026',
  '2026–07–14',
  '46217',
  '46217.75',
  '7/14/26 7:30 AM',
  '7/14/2026, 11:59:59\u202fPM',
  '14.07.2026 00:00',
  '2026-07-14T23:30:00.000Z',
  '2026-07-14 00:30:00+09:00',
  'July 14, 2026 7:30 AM (CDT)',
  '2026/07/14 5:41:07 PM GMT-5',
  '2026-07-14 23:30 America/Chicago',
  '7/14/2026 11:30 PM Central Daylight Time',
  'Tue Jul 14 2026 23:30:00 GMT-0500 (Central Daylight Time)',
  '7/14/2026 EST',
])('%s is July 14, 2026', (text) => {
  expect(readDate(text)).toBe('2026-07-14');
});

test.each([
  '',
  'Total',
  'July 2026',
  'Jul-26',
  '2026',
  '2026-02-30',
  '13/13/2026',
  '14-Ju-26',
  '7/14/202',
  '7/14/26 or 7/15/26',
])('"%s" is not a date', (text) => {
  expect(readDate(text, 'monthFirst')).toBeNull();
});

test.each([
  ['monthFirst', '2026-08-09'],
  ['dayFirst', '2026-09-08'],
  [null, null],
])('8/9/26 in the order %s is %s', (dateOrder, expected) => {
  expect(readDate('8/9/26', dateOrder)).toBe(expected);
});

test.each([
  ['month first from a later row', ['8/9/26', '7/14/26'], 'monthFirst'],
  ['day first from a later row', ['8/9/26', '14/7/26'], 'dayFirst'],
  ['no order when every cell fits both', ['8/9/26', '10/11/26'], null],
  ['no order when the cells prove both', ['8/9/26', '7/14/26', '14/7/26'], null],
  ['no order from a cell with another separator', ['08.09.2026', '7/14/26'], null],
  ['no order from a year-first cell', ['8/9/26', '2026-07-14'], null],
])('infers %s', (_description, texts, expected) => {
  expect(inferOrder(texts).dateOrder).toBe(expected);
});

test('a date with an equal day and month needs no order', () => {
  expect(inferOrder(['8/8/26']).ambiguousCell).toBeNull();
});
