// Cumulative counts over a fellowship. A point is `{day, count}`, where `day` counts calendar days from the start.
import {addDays, clampDate} from '../calendar/dates';
import {groupItems} from '../collections';
import {createCountedDateLister} from './logHistory';
import {countDays, countTrainingDays, getExpectedCount, getTrainingDate, listLeaves} from './trainingDays';

const SAMPLE_INTERVAL_DAYS = 10;
const DAYS_PER_MONTH = 365.5 / 12;
const ORIGIN = {day: 0, count: 0};

/** Returns `{date, count}` for each distinct one of `dates`, earliest first, with the count through that date. */
function accumulateDates(dates) {
  const groups = groupItems(dates, (date) => date);
  let count = 0;
  return [...groups.keys()].sort().map((date) => {
    count += groups.get(date).length;
    return {date, count};
  });
}

const getCountOn = (totals, date) => totals.findLast((total) => total.date <= date)?.count ?? 0;

/** Returns evenly spaced day numbers that end with `lastDay`. */
function listSampleDays(lastDay) {
  const sampleCount = Math.ceil(lastDay / SAMPLE_INTERVAL_DAYS);
  return Array.from({length: sampleCount}, (_, index) => Math.round(((index + 1) * lastDay) / sampleCount));
}

/**
 * Returns the curve of one requirement through `date`:
 * - `points`, which end with the requirement's count;
 * - `pacePoints`, the even pace, which is level during a leave;
 * - `completion`, the `{date, day}` on which the minimum was or will be reached, or null.
 */
export function buildCurve({dates, count, minimum, projectedDate}, fellowship, date) {
  const {start, end} = fellowship;
  const totals = accumulateDates(dates);
  const lastDay = countDays(start, clampDate(date, null, end));
  const samples = listSampleDays(lastDay).map((day) => ({day, count: getCountOn(totals, addDays(start, day - 1))}));
  const paceDates = [...listLeaves(fellowship).flatMap((leave) => [addDays(leave.start, -1), leave.end]), end];
  const completionDate = totals.find((total) => total.count >= minimum)?.date ?? projectedDate;
  return {
    points: [ORIGIN, ...samples.slice(0, -1), {day: lastDay, count}],
    pacePoints: [
      ORIGIN,
      ...paceDates.map((paceDate) => ({
        day: countDays(start, paceDate),
        count: getExpectedCount(minimum, fellowship, paceDate),
      })),
    ],
    completion: completionDate && {date: completionDate, day: countDays(start, completionDate)},
  };
}

/** Places the curve of `earlierFellow` on the calendar of `fellowship`, training day by training day. */
function alignCurve({fellow, history}, requirement, fellowship, {trainingDay, today}) {
  const totals = accumulateDates(createCountedDateLister(history, [requirement])(requirement));
  const getCount = (dayNumber) => getCountOn(totals, getTrainingDate(fellow.fellowship, dayNumber));
  const lastDate = clampDate(today, null, fellow.fellowship.lastDate);
  const trainedDays = countTrainingDays(fellow.fellowship, lastDate);
  const hasReachedDay = trainedDays >= trainingDay || lastDate === fellow.fellowship.end;
  const samples = listSampleDays(Math.min(trainedDays, countTrainingDays(fellowship, fellowship.end))).map(
    (dayNumber) => ({
      day: countDays(fellowship.start, getTrainingDate(fellowship, dayNumber)),
      count: getCount(dayNumber),
    }),
  );
  return {fellow, count: hasReachedDay ? getCount(trainingDay) : null, points: [ORIGIN, ...samples]};
}

/**
 * Compares at the training day that `fellowship` reaches on `date`. Returns that day's `monthNumber`, and `curves`,
 * which are `{fellow, count, points}`, largest count first. A fellow who never reached that day is omitted.
 *
 * @param {import('../../api/types').Schemas['FellowHistory'][]} earlierFellows
 */
export function compareWithEarlierFellows(earlierFellows, requirement, fellowship, {date, today}) {
  const trainingDay = countTrainingDays(fellowship, date);
  const curves = earlierFellows
    .map((earlierFellow) => alignCurve(earlierFellow, requirement, fellowship, {trainingDay, today}))
    .filter(({count}) => count !== null)
    .sort((first, second) => second.count - first.count);
  return {monthNumber: Math.max(Math.ceil(trainingDay / DAYS_PER_MONTH), 1), curves};
}
