// What the case form offers. Each `cases` parameter is the undeleted cases, latest surgery date first.
import {addDays} from '../calendar/dates';
import {indexById, pickFields, rankByFrequency, removeDuplicates, takeWhile} from '../collections';
import {normalizeName} from '../text/attendingNames';
import {foldText} from '../text/text';

const TOP_PROCEDURE_COUNT = 6;
const FREQUENCY_WINDOW_DAYS = 90;
const DIAGNOSIS_COUNT = 8;
const MAX_SAMPLE_SIZE = 200;
const CARRIED_FIELDS = ['role', 'locationId', 'attendingName'];

/** Returns the most frequent procedures of the last 90 days, filled up from the start of `procedures`. */
export function listTopProcedures(cases, procedures, today) {
  const firstDate = addDays(today, 1 - FREQUENCY_WINDOW_DAYS);
  const recentCases = takeWhile(cases, (record) => record.surgeryDate >= firstDate);
  const proceduresById = indexById(procedures);
  const frequent = rankByFrequency(recentCases, (record) => record.procedureId)
    .map((id) => proceduresById.get(id))
    .filter(Boolean);
  return Array.from(new Set([...frequent, ...procedures])).slice(0, TOP_PROCEDURE_COUNT);
}

/** Returns the latest 200 `cases` of `procedure`, from which its diagnoses and steps are suggested. */
export function listProcedureCases(cases, procedure) {
  const procedureCases = [];
  for (let index = 0; index < cases.length && procedureCases.length < MAX_SAMPLE_SIZE; index++) {
    if (cases[index].procedureId === procedure.id) {
      procedureCases.push(cases[index]);
    }
  }
  return procedureCases;
}

/** Returns the diagnoses of `procedureCases` by frequency, then the typical ones of `procedure`. */
export function listDiagnoses(procedureCases, procedure) {
  const ownDiagnoses = rankByFrequency(procedureCases, (record) => record.diagnosis);
  return removeDuplicates([...ownDiagnoses, ...(procedure.diagnoses ?? [])], foldText).slice(0, DIAGNOSIS_COUNT);
}

/** Returns active faculty and the unlinked names that the fellow has typed, most used first. */
export function listAttendingNames(cases, attendings) {
  const activeAttendings = attendings.filter((attending) => attending.isActive);
  const attendingsById = indexById(activeAttendings);
  const usedNames = rankByFrequency(cases, (record) =>
    record.attendingMemberId ? attendingsById.get(record.attendingMemberId)?.name : record.attendingName,
  );
  const names = [...usedNames.filter(Boolean), ...activeAttendings.map((attending) => attending.name)];
  return removeDuplicates(names, normalizeName);
}

/**
 * Returns the role, location and attending of the most recently created, non-imported case, or null.
 * A `loggedAt` after the timestamp `now` comes from a wrong clock, and ranks below every other.
 */
export function getCarryOver(cases, activeLocations, now) {
  const getRank = ({loggedAt}) => (loggedAt > now ? '' : loggedAt);
  let latest = null;
  for (const record of cases) {
    if (!record.importBatchId && (!latest || getRank(record) > getRank(latest))) {
      latest = record;
    }
  }
  return latest && clearArchivedLocation(pickFields(latest, CARRIED_FIELDS), activeLocations);
}

/** Returns the `values` of a new case, with an empty location unless it is one of `activeLocations`. */
export function clearArchivedLocation(values, activeLocations) {
  return activeLocations.some(({id}) => id === values.locationId) ? values : {...values, locationId: null};
}
