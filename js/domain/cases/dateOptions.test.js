import {TODAY} from '../../../testing/fixtures';
import {listCalendarWeeks, listMonthOptions} from './dateOptions';

test('the months include a first month with only one day', () => {
  expect(listMonthOptions('2026-11-30', TODAY, TODAY).map(({label}) => label)).toEqual(['Jan', 'Dec ’26', 'Nov ’26']);
});

test('a month starts in the column of its first weekday', () => {
  expect(listCalendarWeeks('2027-01')[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test('a month can end in a sixth week', () => {
  expect(listCalendarWeeks('2027-01')[5][0]).toBe('2027-01-31');
});
