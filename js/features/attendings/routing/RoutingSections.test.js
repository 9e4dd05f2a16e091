import {screen} from '@testing-library/react-native';
import {DIRECTORY} from '../../../../testing/attendingFixtures';
import {buildListedRequest, buildPage} from '../../../../testing/feedbackFixtures';
import {buildAccount, TODAY} from '../../../../testing/fixtures';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const PENDING_REQUEST = buildListedRequest('request-1', {attendingId: 'munoz', attendingName: 'Luis Muñoz'});
const RETURNED_CASE = buildListedRequest('case-1', {typedName: 'Dr. Okafor', attendingName: null});

const renderAttendings = (role = 'director') =>
  renderApp({
    path: 'attendings',
    account: buildAccount(role),
    routes: {
      'GET /oversight/date': () => ({today: TODAY}),
      'GET /attendings': () => DIRECTORY,
      'GET /feedback/unrouted': () => buildPage([]),
      'GET /feedback/pending': () => buildPage([PENDING_REQUEST]),
      'GET /reassigned-cases': ({query}) => buildPage(query.isUnassigned ? [RETURNED_CASE] : []),
      'PUT /reassigned-cases/case-1': () => undefined,
      'DELETE /reassigned-cases/case-1': () => undefined,
    },
  });

test('a coordinator sees that a request was not emailed', async () => {
  await renderAttendings('coordinator');
  expect(screen.getByText(/Luis Muñoz · Waiting in the app/)).toBeOnTheScreen();
});

test('a request can be moved only to another attending who can answer', async () => {
  await renderAttendings();
  await pressButton('Move Maya Raman');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Ada Okafor');
});

test('a returned case can be assigned to an attending without an account', async () => {
  const {server} = await renderAttendings();
  await pressButton('Assign Maya Raman');
  await chooseOption('Pat Lee, No account');
  await pressButton('Assign case');
  expect(server.listRequests('PUT /reassigned-cases/case-1')).toMatchObject([{body: {memberId: 'lee'}}]);
});

test('a returned case can follow its typed name again', async () => {
  const {server} = await renderAttendings();
  await pressButton('Assign Maya Raman');
  await pressButton('Use the name the fellow typed');
  expect(server.listRequests('DELETE /reassigned-cases/case-1')).toHaveLength(1);
});
