import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../dev/standIns/fakeServer';
import {fillField, pressButton, pressRole, renderApp} from '../../../testing/renderApp';

const SETTINGS = {
  email: 'pat@example.org',
  programName: 'Lakeside',
  isSubscribed: true,
  isAwaitingConfirmation: false,
  pendingCount: 0,
  erasureAt: null,
};

const refuseLink = () => buildErrorResponse(404, {code: 'link_inactive', message: 'This link has expired.'});

describe('an invitation', () => {
  const renderInvitation = ({role = 'attending', settings} = {}) =>
    renderApp({
      path: 'invitation#email=pat%40example.org&code=ABCD2345',
      isSignedIn: false,
      routes: {
        'POST /auth/invitation': () => ({programName: 'Lakeside', role, facultyName: 'Pat Lee', hasAccount: false}),
        'POST /email-attendings': () => ({...SETTINGS, ...settings}),
      },
    });

  test('enrolls nobody when it is opened', async () => {
    const {server} = await renderInvitation();
    expect(server.listRequests('POST /email-attendings')).toEqual([]);
  });

  test('enrolls an attending with one press', async () => {
    const {server} = await renderInvitation();
    await pressButton('Email me requests');
    expect(server.listRequests('POST /email-attendings')).toMatchObject([
      {body: {email: 'pat@example.org', code: 'ABCD2345'}},
    ]);
  });

  test.each([
    [{pendingCount: 2}, /^We’re sending 2 waiting requests to you now/],
    [{isAwaitingConfirmation: true}, /once the director of Lakeside confirms you/],
  ])('says what happens next for %j', async (settings, expectedText) => {
    await renderInvitation({settings});
    await pressButton('Email me requests');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not offer email requests to a fellow', async () => {
    await renderInvitation({role: 'fellow'});
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Email me requests'})).toBeNull();
  });
});

describe('the link that stops emails', () => {
  const renderLink = (respond = () => undefined) =>
    renderApp({path: 'stop-emails#token', isSignedIn: false, routes: {'POST /feedback/unsubscribe': respond}});

  test('sends no request when it is opened', async () => {
    const {server} = await renderLink();
    expect(server.requests).toEqual([]);
  });

  test('stops them after a press', async () => {
    await renderLink();
    await pressButton('Stop request emails');
    expect(screen.getByRole('heading', {name: 'Request emails are off'})).toBeOnTheScreen();
  });

  test('says when its token is refused', async () => {
    await renderLink(refuseLink);
    await pressButton('Stop request emails');
    expect(screen.getByRole('heading', {name: 'This link doesn’t work'})).toBeOnTheScreen();
  });
});

describe('Email settings', () => {
  const renderSettings = (routes, path = 'email-settings#token') =>
    renderApp({path, isSignedIn: false, routes: {'GET /email-settings': () => SETTINGS, ...routes}});

  test('without a token, mail a link to the entered address', async () => {
    await renderSettings({'POST /email-settings/link': () => undefined}, 'email-settings');
    await fillField('Email', ' pat@example.org ');
    await pressButton('Email me a link');
    expect(screen.getByText('Check pat@example.org. The link works for an hour.')).toBeOnTheScreen();
  });

  test('with an expired token, offer a new link', async () => {
    await renderSettings({'GET /email-settings': refuseLink});
    expect(await screen.findByRole('button', {name: 'Email me a link'})).toBeOnTheScreen();
  });

  test('turn request emails off', async () => {
    const {server} = await renderSettings({'PUT /email-settings/subscription': () => undefined});
    await pressRole('switch', /^Email me requests/);
    expect(server.listRequests('PUT /email-settings/subscription')).toMatchObject([{body: {enabled: false}}]);
  });

  test('share the data copy as a ZIP file', async () => {
    const file = {fileName: 'plana-data.zip', content: 'UEs='};
    const {services} = await renderSettings({'GET /email-settings/data-copy': () => file});
    await pressButton(/^Download a copy/);
    expect(services.files.shareFile).toHaveBeenCalledWith({...file, mimeType: 'application/zip', encoding: 'base64'});
  });

  test('show the date of a confirmed erasure', async () => {
    const {server} = await renderSettings({'POST /email-settings/deletion': () => undefined});
    await pressButton('Erase my data');
    server.setRoute('GET /email-settings', () => ({...SETTINGS, erasureAt: '2027-01-21T18:00:00.000Z'}));
    await pressButton('Erase in 7 days');
    expect(await screen.findByText('Your data will be erased on Jan 21, 2027.')).toBeOnTheScreen();
  });
});
