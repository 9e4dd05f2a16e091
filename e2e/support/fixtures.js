const {test: baseTest, expect} = require('@playwright/test');
const accounts = require('../../dev/accounts.json');
const {startTestServer} = require('./testServer');

const PHONE_VIEWPORT = {width: 390, height: 844};
const WIDE_VIEWPORT = {width: 1280, height: 800};
// The time zone of the demo programs.
const TIME_ZONE = 'America/Chicago';

const EXPECTED_ERRORS = [
  // Chromium logs every refused or offline request, and tests cause those on purpose.
  /^Failed to load resource/,
  // In a development build, React warns about an attribute that react-native-circular-progress sets.
  /^Invalid DOM property.*transform-origin/,
];

/** Returns the demo account whose address starts with `name`, such as 'maya'. */
function getAccount(name) {
  return accounts.find((account) => account.email.startsWith(name));
}

async function signIn(page, {email, password}) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('textbox', {name: 'Password'}).fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeHidden();
}

/** Adds the uncaught exceptions and console errors of `context` to `errors`. */
function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_ERRORS.some((pattern) => pattern.test(message.text()))) {
      errors.push(message.text());
    }
  });
}

const test = baseTest.extend({
  hasDemoData: [true, {option: true}],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker'},
  ],

  /** The real server, with a fresh database for each test. */
  server: async ({workerServer, hasDemoData}, provide) => {
    workerServer.resetDatabase({hasDemoData});
    await provide(workerServer);
  },

  /**
   * `openApp({user, path, ...contextOptions})` opens the website in a new browser context, which acts as a separate
   * device, and signs in as the demo `user` if one is named. The test fails if any page logs an error.
   */
  openApp: async ({browser, server}, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async ({user, path = '', ...options} = {}) => {
      const defaults = {
        baseURL: `${server.url}/app/`,
        viewport: PHONE_VIEWPORT,
        timezoneId: TIME_ZONE,
        locale: 'en-US',
        reducedMotion: 'reduce',
      };
      const context = await browser.newContext({...defaults, ...options});
      contexts.push(context);
      collectErrors(context, errors);
      const page = await context.newPage();
      await page.goto(path);
      if (user) {
        await signIn(page, getAccount(user));
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

module.exports = {expect, getAccount, PHONE_VIEWPORT, signIn, test, WIDE_VIEWPORT};
