import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildAccount} from '../../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';

const DateInput = ({label, onChange}) => <TextInput aria-label={label} onChangeText={onChange} />;

async function renderReports(routes) {
  const app = await renderApp({
    path: 'reports',
    account: buildAccount('director'),
    routes: {...buildStaffRoutes([buildFellowLog('Maya Raman')]), ...routes},
    services: {DateInput},
  });
  await runAndFlush();
  return app;
}

async function enterRange(from, to) {
  await pressButton(/^Period:/);
  await fillField('From', from);
  await fillField('To', to);
}

test.each([
  ['Create cohort PDF', 'GET /oversight/cohort-report'],
  ['Review PDF for Maya Raman', 'GET /oversight/fellows/maya/review-report'],
])('"%s" covers a custom range', async (buttonName, route) => {
  const {server, services} = await renderReports();
  await enterRange('2026-08-03', '2026-09-04');
  await pressButton('Apply');
  await pressButton(buttonName);
  expect(server.listRequests(route)[0].query).toEqual({from: '2026-08-03', to: '2026-09-04'});
  expect(services.files.sharePdf.mock.lastCall[0].html).toContain('Aug 3, 2026 – Sep 4, 2026');
});

test('a reversed range gets a field error', async () => {
  await renderReports();
  await enterRange('2026-09-04', '2026-08-03');
  expect(screen.getByRole('alert')).toHaveTextContent('The end date can’t be before the start date.');
});

test('a refused report shows the reason', async () => {
  const message = 'You don’t have access to this.';
  await renderReports({'GET /oversight/cohort-report': () => buildErrorResponse(403, {message})});
  await pressButton('Create cohort PDF');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a period without fellows has no cohort report', async () => {
  await renderReports(buildStaffRoutes([]));
  expect(screen.getByRole('button', {name: 'Create cohort PDF'})).toBeDisabled();
});
