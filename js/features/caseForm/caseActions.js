import {toCalendarDate} from '../../domain/calendar/dates';
import {CASE_FIELD_NAMES, toCaseFields} from '../../domain/cases/caseFields';
import {isSameValue, pickFields} from '../../domain/collections';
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

export const updateCase = (record, values) => (dispatch, getState) => {
  const fields = toCaseFields(values);
  const changedFields = CASE_FIELD_NAMES.filter((field) => !isSameValue(fields[field], record[field]));
  const changes = {id: record.id, ...pickFields(fields, changedFields)};
  if (normalizeName(fields.attendingName) !== normalizeName(record.attendingName)) {
    changes.attendingMemberId = predictAttendingId(
      changes.attendingName,
      selectAttendings(getState(), record.programId),
    );
  }
  return dispatch(saveRecords({cases: [changes]}));
};
