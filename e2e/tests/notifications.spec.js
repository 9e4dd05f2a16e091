const {getButton, pressButton} = require('../support/actions');
const {createApiSession} = require('../support/api');
const {getAccount} = require('../support/fixtures');
const {expect, test} = require('../support/mail');

const POLL_INTERVAL_MS = 40_000;

/** Headless Chromium displays no notifications, so this runs in the page and records them in `window.notifications`. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends EventTarget {
    static permission = 'granted';

    constructor(title) {
      super();
      this.title = title;
      window.notifications.push(this);
    }

    close() {}
  };
}

async function enableType(page, name) {
  await page.getByRole('switch', {name}).click();
  await expect(page.getByRole('switch', {name, checked: true})).not.toHaveAttribute('aria-busy', 'true');
}

async function confirmRequirements(openApp) {
  const directorPage = await openApp({user: 'ada', path: 'program/requirements'});
  await pressButton(directorPage, 'Confirm targets');
  await expect(getButton(directorPage, 'Confirm targets')).toBeHidden();
}

async function openWithNotifications(openApp, typeLabel) {
  const page = await openApp({user: 'noor', path: 'notifications/settings'});
  await page.addInitScript(recordNotifications);
  await page.clock.install();
  await page.reload();
  await enableType(page, typeLabel);
  return page;
}

const listTitles = (page) => page.evaluate(() => window.notifications.map((notification) => notification.title));
const clickNotification = (page) => page.evaluate(() => window.notifications[0].dispatchEvent(new Event('click')));

test('an enabled program update is displayed, and a click opens its screen', async ({openApp}) => {
  const page = await openWithNotifications(openApp, 'Program updates');
  await confirmRequirements(openApp);
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect.poll(() => listTitles(page)).toEqual(['Requirements updated']);
  await clickNotification(page);
  await expect(page).toHaveURL('stats');
});

test('the email of a program update links to the notification settings', async ({openApp, inbox}) => {
  const page = await openApp({user: 'noor', path: 'notifications/settings'});
  await enableType(page, 'Program updates');
  await confirmRequirements(openApp);
  const {links} = await inbox.waitForMessage(getAccount('noor').email, /Requirements updated/);
  const linkedPage = await openApp({user: 'noor', path: links.at(-1)});
  await expect(linkedPage.getByRole('switch', {name: 'Program updates'})).toBeChecked();
});

test('an enabled reminder is displayed at its time, and a click opens Log case', async ({openApp, server}) => {
  const page = await openWithNotifications(openApp, 'Logging reminders');
  const sendAsFellow = await createApiSession(server, 'noor');
  const {reminders} = await sendAsFellow('GET', '/notification-preferences');
  const nextReminder = reminders.find(({dueAt}) => Date.parse(dueAt) > Date.now() + POLL_INTERVAL_MS);
  await page.clock.setSystemTime(nextReminder.dueAt);
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect.poll(() => listTitles(page)).toEqual(['Any cases today?']);
  await clickNotification(page);
  await expect(page).toHaveURL('log');
});
