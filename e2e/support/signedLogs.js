const {fillField, getText, pressButton} = require('./actions');
const {createApiSession} = require('./api');
const {expect, getAccount} = require('./fixtures');

const toggleSwitch = (page, name) => page.getByRole('switch', {name}).click();

/** Signs the log that the demo director has open for review. */
async function signReviewedLog(page) {
  await pressButton(page, 'Sign');
  await fillField(page, 'Password', getAccount('ada').password);
  await pressButton(page, 'Sign log');
}

/** Returns the HTML that `page` has sent to the print dialog. */
const getPrintedHtml = (page) => page.locator('iframe').getAttribute('srcdoc');

/** Returns the demo graduate's signed log, as she reads it. */
async function loadGraduateLog(server) {
  const sendRequest = await createApiSession(server, 'elena');
  return (await sendRequest('GET', '/signed-logs')).signedLogs[0];
}

/** Gives the first `caseCount` cases of the demo `user` the other role. */
async function changeRoles(server, user, caseCount) {
  const sendRequest = await createApiSession(server, user);
  const {cases} = await sendRequest('GET', '/sync/pull');
  const updatedAt = new Date().toISOString();
  const edits = cases
    .slice(0, caseCount)
    .map(({id, role}) => ({id, updatedAt, role: role === 'primary' ? 'assisting' : 'primary'}));
  await sendRequest('POST', '/sync/push', {cases: edits});
}

/** Returns the demo director's page, on the review of the demo's waiting request. */
async function openWaitingReview(openApp) {
  const page = await openApp({user: 'ada'});
  await pressButton(page, 'Sign Femi Adeyemi’s log');
  await expect(getText(page, 'Totals')).toBeVisible();
  return page;
}

module.exports = {changeRoles, getPrintedHtml, loadGraduateLog, openWaitingReview, signReviewedLog, toggleSwitch};
