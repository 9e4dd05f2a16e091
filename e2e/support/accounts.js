const {fillField, pressButton} = require('./actions');

const NEW_PASSWORD = 'a long test password';
/** A user without an account, whose name and address are long enough to wrap. */
const NEW_USER = {
  name: 'Maximiliana Featherstonehaugh-Oyelaran',
  email: 'maximiliana.featherstonehaugh@ophthalmology.example.org',
};
const LONG_PROGRAM_NAME = 'Summit University Department of Ophthalmology Vitreoretinal Fellowship';

/** Creates an account from the Sign in screen, with the code that arrives in `inbox`. */
async function createAccount(page, inbox, {name, email}) {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', (await inbox.waitForMessage(email, /^Confirm/)).code);
  await fillField(page, 'Full name', name);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account');
}

/** Fills the admin's New program sheet. */
async function fillProgramForm(page, programName, director) {
  await fillField(page, 'Program name', programName);
  await fillField(page, 'Director’s full name', director.name);
  await fillField(page, 'Director’s email', director.email);
}

module.exports = {createAccount, fillProgramForm, LONG_PROGRAM_NAME, NEW_PASSWORD, NEW_USER};
