import {screen} from '@testing-library/react-native';
import {buildAnswer, buildRequest} from '../../../../testing/feedbackFixtures';
import {buildCase} from '../../../../testing/fixtures';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const RECORDS = {
  cases: [
    buildCase({id: 'buckle', procedureId: 'Scleral buckle', surgeryDate: '2026-11-03'}),
    buildCase({id: 'vitrectomy', surgeryDate: '2026-12-01'}),
    buildCase({id: 'waiting', procedureId: 'PPV + SB'}),
    buildCase({id: 'withdrawn'}),
    buildCase({id: 'deleted', deletedAt: '2027-01-13T00:00:00.000Z'}),
  ],
  feedbackRequests: [
    buildAnswer('buckle', {zwischLevel: 'show_and_tell', comment: 'Your turn next time.'}),
    buildAnswer('vitrectomy'),
    buildRequest('waiting', {note: 'Open note'}),
    buildRequest('withdrawn', {status: 'withdrawn', note: 'Withdrawn note'}),
    buildAnswer('deleted', {note: 'Deleted note'}),
  ],
};

const renderFeedback = () => renderApp({path: 'feedback', records: RECORDS});
const getChart = () => screen.getByLabelText(/^Average level by month/);

async function chooseFilter(label, option) {
  await pressButton(`${label} filter: All`);
  await chooseOption(option);
}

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
  await chooseFilter('Procedure', 'Scleral buckle');
  expect(getChart()).toHaveAccessibleName('Average level by month. November 2026: Show and tell, 1 of 4, 1 answer');
});

test('a request opens its case', async () => {
  await renderFeedback();
  await pressButton(/Open note/);
  expect(screen.getByText('Sent to Ada Okafor.')).toBeOnTheScreen();
});

test('the status filter narrows the list', async () => {
  await renderFeedback();
  await chooseFilter('Status', 'Answered');
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
  expect(screen.queryByText('“Open note”')).toBeNull();
});

test('filters that match nothing can be cleared', async () => {
  await renderFeedback();
  await chooseFilter('Procedure', 'Scleral buckle');
  await chooseFilter('Status', 'Waiting');
  await pressButton('Clear filters');
  expect(screen.getByText('Controlled peel.')).toBeOnTheScreen();
});

test('withdrawing the last request of the chosen procedure lists the other requests', async () => {
  await renderFeedback();
  await chooseFilter('Procedure', 'PPV + SB');
  await pressButton(/Open note/);
  await pressButton('Withdraw request');
  await pressButton('Withdraw');
  await pressButton('Back');
  expect(screen.getByText('Your turn next time.')).toBeOnTheScreen();
});
