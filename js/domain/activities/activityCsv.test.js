import {previewFile} from '../../../testing/spreadsheets';
import {LASER_TYPE_LABELS} from '../text/labels';
import {ACTIVITY_LABELS} from './activities';
import {buildActivityCsv} from './activityCsv';

const date = '2027-01-12';

test('import reads back every type, laser type and detail of an export', async () => {
  const activities = [
    ...Object.keys(ACTIVITY_LABELS).map((type) => ({date, type})),
    ...Object.keys(LASER_TYPE_LABELS).map((laserType) => ({date, type: 'laser', laserType})),
    {date, type: 'publication', title: '=Oil, "revisited"', venue: 'Retina'},
  ];
  const {ready} = await previewFile(buildActivityCsv(activities));
  expect(ready.map(({activity, values}) => ({...activity, ...values, date: values.surgeryDate}))).toMatchObject(
    activities,
  );
});
