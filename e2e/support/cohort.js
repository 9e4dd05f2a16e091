const {runPythonModule} = require('../../dev/serverEnvironment');
const {getText} = require('./actions');
const {expect, signIn} = require('./fixtures');

/**
 * Adds a generated program to the database of `server`, and returns the sign-ins `{director, fellows}`.
 * Each fellow has `recordCount` cases and activities, and is on day `dayCount` of 730.
 */
function createCohort(server, {fellowCount, attendingCount, recordCount, dayCount}) {
  const counts = [fellowCount, attendingCount, recordCount, dayCount].map(String);
  return JSON.parse(runPythonModule(['tests.oversight.cohort', ...counts], server.environment));
}

/** Creates a cohort of `counts`, and returns its director's page, on Today. */
async function openCohort(server, openApp, counts) {
  const page = await openApp();
  await signIn(page, createCohort(server, counts).director);
  await expect(getText(page, 'Latest cases')).toBeVisible();
  return page;
}

module.exports = {createCohort, openCohort};
