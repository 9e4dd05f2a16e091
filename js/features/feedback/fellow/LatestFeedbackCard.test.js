import {screen} from '@testing-library/react-native';
import {buildAnswer, buildRequest} from '../../../../testing/feedbackFixtures';
import {buildAccount, buildCase} from '../../../../testing/fixtures';
import {pressButton, renderApp} from '../../../../testing/renderApp';

const CASES = [buildCase({id: 'earlier', surgeryDate: '2026-11-03'}), buildCase({id: 'later'})];
const LATEST_ANSWER = buildAnswer('earlier', {zwischLevel: 'show_and_tell', answeredAt: '2027-01-13T13:00:00.000Z'});

const renderDashboard = (feedbackRequests, account) =>
  renderApp({path: 'dashboard', account, records: {cases: CASES, feedbackRequests}});

test.each([
  ['the most recent answer', [buildAnswer('later'), LATEST_ANSWER], 'Dr. Okafor: Show and tell'],
  ['an open request', [buildRequest('later')], 'Waiting for feedback'],
  ['that there is nothing yet', [], 'No feedback yet'],
])('a card that shows %s opens Case feedback', async (_description, feedbackRequests, expectedTitle) => {
  await renderDashboard(feedbackRequests);
  await pressButton(new RegExp(expectedTitle));
  expect(screen.getByRole('heading', {name: 'Case feedback'})).toBeOnTheScreen();
});

test('the Dashboard has no card while feedback is off and there is none', async () => {
  await renderDashboard([], buildAccount('fellow', {program: {feedbackEnabled: false}}));
  expect(screen.queryByText(/feedback/i)).toBeNull();
});
