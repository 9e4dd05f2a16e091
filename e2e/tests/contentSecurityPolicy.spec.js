const {getButton, openTab, pressButton} = require('../support/actions');
const {expect, test} = require('../support/fixtures');

const getBodyBoxSizing = (frame) => frame.contentWindow.getComputedStyle(frame.contentDocument.body).boxSizing;

// Chromium logs each violation as an error, so every other browser test also checks the policy.
test('the print frame of a PDF keeps its styles under the content security policy', async ({openApp}) => {
  const page = await openApp({user: 'maya'});
  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
  await openTab(page, 'Stats');
  await pressButton(page, 'Share PDF');
  await pressButton(page, 'Create PDF');
  await expect(async () => expect(await page.locator('iframe').evaluate(getBodyBoxSizing)).toBe('border-box')).toPass();
});
