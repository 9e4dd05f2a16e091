const {pressButton} = require('./actions');

/** Closes the sheet that a member sees once after joining a program. */
function declineNotificationOffer(page) {
  return pressButton(page.getByRole('dialog', {name: 'Stay in the loop'}), 'Not now');
}

module.exports = {declineNotificationOffer};
