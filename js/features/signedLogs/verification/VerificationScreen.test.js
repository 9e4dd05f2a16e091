import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../../dev/standIns/fakeServer';
import {fillField, pressButton, renderApp} from '../../../../testing/renderApp';
import {buildVerification, VERIFICATION_CODE, VERIFICATION_URL} from '../../../../testing/signedLogFixtures';

const LINK_PATH = `verify#${VERIFICATION_CODE}`;

const renderPage = (path, getResponse = () => buildVerification()) =>
  renderApp({path, isSignedIn: false, routes: {'GET /verification': getResponse}});

test.each([
  ['valid', 'Signature on record'],
  ['superseded', /^A newer signature replaced this one on January 10, 2027/],
  ['revoked', /^The program revoked this signature on January 10, 2027/],
])('a link shows a %s signature without an account', async (status, expectedText) => {
  await renderPage(LINK_PATH, () => buildVerification({status, statusDate: '2027-01-10'}));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a link that is off verifies nothing', async () => {
  await renderPage(LINK_PATH, () => buildErrorResponse(404));
  expect(screen.getByText('This log can’t be verified')).toBeOnTheScreen();
});

test('an outage is not reported as an unknown log', async () => {
  await renderPage(LINK_PATH, () => buildErrorResponse(503));
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
});

test.each([
  [VERIFICATION_CODE, 'Signature on record'],
  [VERIFICATION_URL, 'Signature on record'],
  ['ABCDE', 'A code has 25 letters and digits.'],
])('typing %s shows "%s"', async (text, expectedText) => {
  await renderPage('verify');
  await fillField('Verification code', text);
  await pressButton('Verify');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
