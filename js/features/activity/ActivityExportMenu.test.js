import {screen} from '@testing-library/react-native';
import {buildActivity, buildCase} from '../../../testing/fixtures';
import {pressButton, renderApp} from '../../../testing/renderApp';
import {getSharedPdfText} from '../../../testing/signedLogFixtures';

const ACTIVITIES = [
  buildActivity({date: '2027-01-12', type: 'publication', title: '=Oil, revisited', venue: 'Retina'}),
  buildActivity({date: '2027-01-11', type: 'presentation'}),
  buildActivity({date: '2027-01-10', type: 'laser', laserType: 'prp'}),
  buildActivity({date: '2027-01-09', type: 'injection', title: 'Wet AMD'}),
  buildActivity({date: '2027-01-08', type: 'didactic', title: 'Journal club'}),
];

async function chooseExport(label) {
  const {services} = await renderApp({path: 'activity', records: {activities: ACTIVITIES, cases: [buildCase()]}});
  await pressButton('Export activities');
  await pressButton(label);
  return services;
}

async function createWorksheet() {
  const services = await chooseExport('Year-end worksheet');
  await pressButton('Create PDF');
  return getSharedPdfText(services);
}

test('the CSV has one row for each activity, with formulas as text', async () => {
  const services = await chooseExport('Export CSV');
  expect(services.files.shareFile.mock.lastCall[0].content.split('\r\n')).toEqual([
    '\ufeffDate,Activity,Title,Venue',
    `2027-01-12,Publication,"'=Oil, revisited",Retina`,
    '2027-01-11,Presentation,,',
    '2027-01-10,PRP,,',
    '2027-01-09,Injection,Wet AMD,',
    '2027-01-08,Didactic,Journal club,',
  ]);
});

test.each([
  'Papers and presentations Date Type Title Venue Jan 11, 2027 Presentation – – Jan 12, 2027 Publication =Oil, revisited Retina',
  'Conferences and didactics Date Type Title Venue Jan 8, 2027 Didactic Journal club',
  'Pars plana vitrectomy for retinal detachment 67108 1 0 1',
  'PRP: 1',
])('the worksheet has "%s"', async (expectedText) => {
  expect(await createWorksheet()).toContain(expectedText);
});

test('the worksheet omits the title of an injection', async () => {
  expect(await createWorksheet()).not.toContain('Wet AMD');
});

test('the worksheet’s sheet counts the works that have no title', async () => {
  await chooseExport('Year-end worksheet');
  expect(screen.getByText(/^1 paper or presentation has no title/)).toBeOnTheScreen();
});
