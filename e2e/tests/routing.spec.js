const {chooseOption, fillField, getButton, getText, openTab, pressButton} = require('../support/actions');
const {NOTE, requestFeedbackAsNoor} = require('../support/feedback');
const {expect, test, WIDE_VIEWPORT} = require('../support/fixtures');

const UNROUTED_TEXT = 'Waiting for your program director. It hasn’t reached an attending yet.';

async function returnRequestAsLuis(openApp) {
  const page = await openApp({user: 'luis', path: 'inbox'});
  await pressButton(page, /^Noor Haddad/);
  await pressButton(page, 'Not my case');
  await pressButton(page, 'Return request');
  await expect(page.getByText('Returned to the program director')).toBeVisible();
  return page;
}

test('“Not my case” ends the attending’s access to that case', async ({openApp}) => {
  const fellow = await requestFeedbackAsNoor(openApp);
  const attending = await returnRequestAsLuis(openApp);
  await attending.goto(fellow.url().replace('/cases/', '/supervised/'));
  await expect(getText(attending, 'This case was deleted or is no longer linked to you.')).toBeVisible();
});

test('the director routes a returned request to another attending', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp);
  await returnRequestAsLuis(openApp);
  const director = await openApp({user: 'ada', path: 'attendings'});
  await pressButton(director, 'Route Noor Haddad');
  await chooseOption(director, 'Linh Do');
  await pressButton(director, 'Send request');
  await expect(director.getByText('Sent to Linh Do')).toBeVisible();

  const attending = await openApp({user: 'linh', path: 'inbox'});
  await expect(getButton(attending, /^Noor Haddad/)).toContainText(NOTE);
});

test('the director moves a misrouted request from Feedback review', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp);
  const director = await openApp({user: 'ada', path: 'feedback-review', viewport: WIDE_VIEWPORT});
  await pressButton(director, /^Noor Haddad/);
  await chooseOption(director, 'Linh Do');
  await pressButton(director, 'Send request');
  await expect(director.getByText('Sent to Linh Do')).toBeVisible();

  const attending = await openApp({user: 'linh', path: 'inbox'});
  await expect(getButton(attending, /^Noor Haddad/)).toContainText(NOTE);
});

test('unlinking a name returns its open request to the director', async ({openApp}) => {
  const fellow = await requestFeedbackAsNoor(openApp, {attendingName: 'Munoz'});
  await expect(getText(fellow, 'Sent by email to Luis Muñoz.')).toBeVisible();
  const director = await openApp({user: 'ada', path: 'attendings'});
  await pressButton(director, /^Luis Muñoz/);
  await pressButton(director, 'Unlink Munoz');
  await pressButton(director, 'Unlink name');
  await expect(getButton(director, 'Route Noor Haddad')).toBeVisible();

  await fellow.reload();
  await expect(getText(fellow, UNROUTED_TEXT)).toBeVisible();
});

test('a request to an attending whom a coordinator adds without an account stays unrouted', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Sam Ito'});
  const coordinator = await openApp({user: 'grace', path: 'attendings'});
  await pressButton(coordinator, 'Add an attending');
  await fillField(coordinator, 'Full name', 'Sam Ito');
  await pressButton(coordinator, 'Add attending');
  await expect(getText(coordinator, /“Dr. Sam Ito” has no account yet/)).toBeVisible();
});

test('a coordinator sees an unrouted request without its note', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Sam Ito'});
  const coordinator = await openApp({user: 'grace'});
  const response = coordinator.waitForResponse('**/feedback/unrouted*');
  await openTab(coordinator, 'Attendings');
  const body = await (await response).text();
  expect(body).toContain('Noor Haddad');
  expect(body).not.toContain(NOTE);
});

test('a request to the director reaches the inbox on Today', async ({openApp}) => {
  await requestFeedbackAsNoor(openApp, {attendingName: 'Dr. Ada Okafor'});
  const director = await openApp({user: 'ada'});
  await pressButton(director, /in your inbox/);
  await expect(getButton(director, /^Noor Haddad/)).toContainText(NOTE);
});

test('a withdrawn request leaves the attending’s inbox', async ({openApp}) => {
  const fellow = await requestFeedbackAsNoor(openApp);
  await pressButton(fellow, 'Withdraw request');
  const isWithdrawalPush = (response) => response.request().postData()?.includes('"withdrawn"');
  await Promise.all([fellow.waitForResponse(isWithdrawalPush), pressButton(fellow, 'Withdraw')]);

  const attending = await openApp({user: 'luis', path: 'inbox'});
  await expect(getButton(attending, /^Tomás Bianchi/).first()).toBeVisible();
  await expect(getButton(attending, /^Noor Haddad/)).toBeHidden();
});
