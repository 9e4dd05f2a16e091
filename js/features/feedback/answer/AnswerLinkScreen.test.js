import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {buildListedRequest} from '../../../../testing/feedbackFixtures';
import {chooseOption, pressButton, renderApp} from '../../../../testing/renderApp';

const renderLink = (getRequest = () => buildListedRequest('request-1')) =>
  renderApp({
    path: 'answer/request-1#token',
    isSignedIn: false,
    routes: {'GET /feedback/link': getRequest, 'POST /feedback/link/answer': () => undefined},
  });

test('opening a link sends no write', async () => {
  const {server} = await renderLink();
  expect(server.requests.map(({route}) => route)).toEqual(['GET /feedback/link']);
});

test('a signed-out attending can answer', async () => {
  await renderLink();
  await chooseOption('Active help');
  await pressButton('Send');
  expect(screen.getByText('Maya Raman has your feedback. You can close this page.')).toBeOnTheScreen();
});

test.each([
  [409, 'already_answered', 'Already answered'],
  [404, 'link_inactive', 'This link no longer works'],
])('a link refused with %d %s shows the reason', async (status, code, expectedTitle) => {
  await renderLink(() => buildErrorResponse(status, {code}));
  expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('the page says which of the day’s cases the request is about', async () => {
  await renderLink(() => buildListedRequest('request-1', {dayCaseNumber: 2, dayCaseCount: 3}));
  expect(await screen.findByText('Case 2 of 3 logged with you that day')).toBeOnTheScreen();
});

test('a link without its token is reported as incomplete', async () => {
  await renderApp({path: 'answer/request-1', isSignedIn: false});
  expect(screen.getByRole('heading', {name: 'Part of this link is missing'})).toBeOnTheScreen();
});

test('a link without its token offers sign-in', async () => {
  await renderApp({path: 'answer/request-1', isSignedIn: false});
  await pressButton('Sign in');
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});
