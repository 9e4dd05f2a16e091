import {buildActivity} from '../../../testing/fixtures';
import {groupActivities, listLatestGroups} from './activities';

const ACTIVITIES = [
  buildActivity({date: '2027-01-14', type: 'laser'}),
  buildActivity({date: '2027-01-14', type: 'injection'}),
  buildActivity({date: '2027-01-14', type: 'laser'}),
  buildActivity({date: '2027-01-12', type: 'laser'}),
];

const summarizeGroup = ({date, type, records}) => [date, type, records.length];

test('activities form one group for each type on each date', () => {
  expect(groupActivities(ACTIVITIES).map(summarizeGroup)).toEqual([
    ['2027-01-14', 'laser', 2],
    ['2027-01-14', 'injection', 1],
    ['2027-01-12', 'laser', 1],
  ]);
});

test('the latest group includes the activities that follow another type', () => {
  expect(listLatestGroups(ACTIVITIES, 1).map(summarizeGroup)).toEqual([['2027-01-14', 'laser', 2]]);
});
