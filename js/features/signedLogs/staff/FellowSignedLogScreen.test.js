import {screen} from '@testing-library/react-native';
import {buildAccount} from '../../../../testing/fixtures';
import {buildFellowLog, buildStaffRoutes} from '../../../../testing/oversightFixtures';
import {fillField, pressButton, renderApp, runAndFlush} from '../../../../testing/renderApp';
import {buildSignedLog, buildSignedLogRoutes, getSharedPdfText} from '../../../../testing/signedLogFixtures';

const REVOCATION_ROUTE = 'POST /program/signed-logs/log-1/revocation';

async function openSignedLog(role) {
  const app = await renderApp({
    path: 'fellows/maya?section=signed',
    account: buildAccount(role),
    routes: {
      ...buildStaffRoutes([buildFellowLog('Maya Raman')]),
      ...buildSignedLogRoutes('/program/signed-logs', {signedLogs: [buildSignedLog()]}),
      [REVOCATION_ROUTE]: () => undefined,
    },
  });
  await runAndFlush();
  await pressButton(/Signed by Ada Okafor/);
  return app;
}

test('a coordinator shares the signed PDF', async () => {
  const {services} = await openSignedLog('coordinator');
  await pressButton('Share signed PDF');
  expect(getSharedPdfText(services)).toContain('Signed case log Maya Raman');
});

test('a coordinator cannot revoke', async () => {
  await openSignedLog('coordinator');
  expect(screen.queryByRole('button', {name: 'Revoke signature'})).toBeNull();
});

test('a director revokes with a reason and their password', async () => {
  const {server} = await openSignedLog('director');
  await pressButton('Revoke signature');
  await fillField('Reason', 'Wrong roles.');
  await fillField('Password', 'correct password');
  await pressButton('Revoke');
  expect(server.listRequests(REVOCATION_ROUTE)[0].body).toEqual({reason: 'Wrong roles.', password: 'correct password'});
});
