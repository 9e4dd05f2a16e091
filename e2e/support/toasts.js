const {expect} = require('./fixtures');
const {dropTimeouts} = require('./timers');

// The value in js/components/status/Toast.js.
const TOAST_DURATION_MS = 5000;

/** Keeps each later toast of `page` open until another replaces it, because a capture can take longer than a toast. */
const keepToastsOpen = (page) => dropTimeouts(page, TOAST_DURATION_MS);

/** Waits until the toast with `message` has faded in, so that a contrast audit reads its final colors. */
async function waitForToast(page, message) {
  const toast = page.locator('[aria-live]').filter({hasText: message});
  await expect(toast).toHaveCSS('opacity', '1');
}

module.exports = {keepToastsOpen, waitForToast};
