const {runPythonModule} = require('../../dev/serverEnvironment');

/**
 * Adds a generated program to the database of `server`, and returns the sign-ins `{director, fellows}`.
 * Each fellow has `recordCount` cases and activities, and is on day `dayCount` of 730.
 */
function createCohort(server, {fellowCount, attendingCount, recordCount, dayCount}) {
  const counts = [fellowCount, attendingCount, recordCount, dayCount].map(String);
  return JSON.parse(runPythonModule(['tests.oversight.cohort', ...counts], server.environment));
}

module.exports = {createCohort};
