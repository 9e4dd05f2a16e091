import {toCalendarDate} from '../../domain/calendar/dates';
import {listChangedFields, toCaseFields} from '../../domain/cases/caseFields';
import {pickFields} from '../../domain/collections';
import {matchAttending, normalizeName} from '../../domain/text/attendingNames';
import {selectAttendings, selectFellowship} from '../../sync/accountSelectors';
import {saveRecords} from '../../sync/recordActions';
import {buildFeedbackRequest} from '../feedback/fellow/feedbackActions';

/** Predicts the server's match, so that figures group an unsynced case under the right attending. */
function predictAttendingId(attendingName, attendings) {
  return matchAttending(attendingName, attendings)?.id ?? null;
}

/**
 * Saves new cases from validated form values, all or none, with a feedback request for each that asks for one.
 * Each value has its own `id`, so repeating the call cannot duplicate a case.
 * `procedures` are new custom procedures that the cases use, and are saved in the same write.
 */
export const createCases =
  (valuesList, {importBatchId = null, procedures = []} = {}) =>
  (dispatch, getState) => {
    const {programId} = selectFellowship(getState());
    const attendings = selectAttendings(getState(), programId);
    const now = new Date();
    const loggedAt = now.toISOString();
    const creationFields = {programId, loggedAt, loggedLocalDate: toCalendarDate(now), importBatchId};
    const cases = valuesList.map((values) => ({
      id: values.id,
      ...toCaseFields(values),
      ...creationFields,
      attendingMemberId: predictAttendingId(values.attendingName, attendings),
    }));
    const feedbackRequests = valuesList
      .filter((values) => values.isFeedbackRequested)
      .map((values) => buildFeedbackRequest(values.id, values.note, loggedAt));
    return dispatch(saveRecords({procedures, cases, feedbackRequests}));
  };

/** Returns the id of `record` and the fields that the form values `changes` alter. */
function buildEdit(state, record, changes) {
  const fields = toCaseFields({...record, ...changes});
  const edit = {id: record.id, ...pickFields(fields, listChangedFields(record, fields))};
  if (edit.attendingName && normalizeName(edit.attendingName) !== normalizeName(record.attendingName)) {
    edit.attendingMemberId = predictAttendingId(edit.attendingName, selectAttendings(state, record.programId));
    edit.hasAttendingOverride = false;
  }
  return edit;
}

/**
 * Applies the validated form values `changes` to each of `records`, all or none. A case that has those values already
 * is not written. Resolves to the action that reverts the edits.
 */
export const updateCases = (records, changes) => async (dispatch, getState) => {
  const edits = records.map((record) => buildEdit(getState(), record, changes));
  await dispatch(saveRecords({cases: edits}));
  return saveRecords({cases: edits.map((edit, index) => pickFields(records[index], Object.keys(edit)))});
};
