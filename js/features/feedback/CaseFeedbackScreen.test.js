import {screen} from '@testing-library/react-native';
import {buildAnswer, buildRequest} from '../../../testing/feedbackFixtures';
import {buildAccount, buildCase} from '../../../testing/fixtures';
import {chooseOption, pressButton, renderApp} from '../../../testing/renderApp';

const RECORDS = {
  cases: [
    buildCase({id: 'buckle', procedureId: 'Scleral buckle', surgeryDate: '2026-11-03'}),
    buildCase({id: 'vitrectomy', surgeryDate: '2026-12-01'}),
    buildCase({id: 'waiting'}),
    buildCase({id: 'withdrawn'}),
    buildCase({id: 'deleted', deletedAt: '2027-01-13T00:00:00.000Z'}),
  ],
  feedbackRequests: [
    buildAnswer('buckle', {
      zwischLevel: 'show_and_tell',
      comment: 'Your turn next time.',
      answeredAt: '2027-01-13T13:00:00.000Z',
    }),
    buildAnswer('vitrectomy'),
    buildRequest('waiting', {note: 'Open note'}),
    buildRequest('withdrawn', {status: 'withdrawn', note: 'Withdrawn note'}),
    buildAnswer('deleted', {note: 'Deleted note'}),
  ],
};

const renderFeedback = () => renderApp({path: 'feedback', records: RECORDS});
const getChart = () => screen.getByLabelText(/^Average level by month/);

test('an answer is listed with its level and comment', async () => {
  await renderFeedback();
  expect(screen.getByRole('button', {name: /Controlled peel/})).toHaveTextContent(/Passive help/);
});

test('open requests are listed, and withdrawn requests and deleted cases are not', async () => {
  await renderFeedback();
  expect(screen.getByText(/ note”$/)).toHaveTextContent('“Open note”');
});

test('the chart has a text equivalent', async () => {
  await renderFeedback();
  expect(getChart()).toHaveAccessibleName(
    'Average level by month. November 2026: Show and tell, 1 of 4, 1 answer. December 2026: Passive help, 3 of 4, 1 answer',
  );
});

test('the procedure filter narrows the chart', async () => {
  await renderFeedback();
  await pressButton('Procedure filter: All');
  await chooseOption('Scleral buckle');
  expect(getChart()).toHaveAccessibleName('Average level by month. November 2026: Show and tell, 1 of 4, 1 answer');
});

test('a request opens its case', async () => {
  await renderFeedback();
  await pressButton(/Open note/);
  expect(screen.getByText('Sent to Ada Okafor.')).toBeOnTheScreen();
});

test.each([
  ['the most recent answer', RECORDS, 'Dr. Okafor: Show and tell'],
  ['an open request', {...RECORDS, feedbackRequests: [buildRequest('waiting')]}, 'Waiting for feedback'],
  ['that there is nothing yet', {...RECORDS, feedbackRequests: []}, 'No feedback yet'],
])('the Dashboard card shows %s and opens Case feedback', async (_description, records, expectedTitle) => {
  await renderApp({path: 'dashboard', records});
  await pressButton(new RegExp(expectedTitle));
  expect(screen.getByRole('heading', {name: 'Case feedback'})).toBeOnTheScreen();
});

test('the Dashboard has no card while feedback is off and there is none', async () => {
  const account = buildAccount('fellow', {program: {feedbackEnabled: false}});
  await renderApp({path: 'dashboard', account, records: {cases: RECORDS.cases}});
  expect(screen.queryByText(/feedback/i)).toBeNull();
});
