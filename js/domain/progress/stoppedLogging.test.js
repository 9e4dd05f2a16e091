import {getLoggingStatus} from './stoppedLogging';

const fellow = {joinedDate: '2026-06-10', fellowship: {start: '2026-07-01', end: '2028-06-30'}};

test.each([
  ['2027-03-14', false],
  ['2027-03-15', true],
])('after a last case on March 1, hasStoppedLogging on %s is %s', (today, expected) => {
  expect(getLoggingStatus('2027-03-01', fellow, today).hasStoppedLogging).toBe(expected);
});

test('with no case, a fellow who joined early is counted from the fellowship start', () => {
  expect(getLoggingStatus(null, fellow, '2026-07-15')).toEqual({idleDayCount: 14, hasStoppedLogging: true});
});

test('with no case, a fellow who joined late is counted from joining', () => {
  const status = getLoggingStatus(null, {...fellow, joinedDate: '2026-12-20'}, '2027-01-02');
  expect(status).toEqual({idleDayCount: 13, hasStoppedLogging: false});
});

test('a fellow who has not started has not stopped', () => {
  expect(getLoggingStatus(null, fellow, '2026-06-30').hasStoppedLogging).toBe(false);
});

test('days of leave are not counted', () => {
  const fellowship = {...fellow.fellowship, leaves: [{start: '2027-03-05', end: '2027-04-30'}]};
  expect(getLoggingStatus('2027-03-01', {...fellow, fellowship}, '2027-05-10').idleDayCount).toBe(13);
});
