// A fellow's own feedback requests, joined with their cases.
import {createSelector} from '@reduxjs/toolkit';
import {groupItems} from '../../../domain/collections';
import {isAnswered, isOpen} from '../../../domain/feedback/requests';
import {isUnassigned} from '../../../domain/feedback/unassignedCases';
import {selectAccount, selectAttendingsById, selectProgram} from '../../../sync/accountSelectors';
import {selectFellowshipCases} from '../../../sync/figureSelectors';
import {selectCase, selectCases, selectFeedbackRequests, selectProcedureLookup} from '../../../sync/recordSelectors';

export const selectCanRequestFeedback = (state) =>
  Boolean(selectProgram(state)?.feedbackEnabled && selectAccount(state).permissions.includes('log_cases'));

/** An answer has its author's name, or null after that account's deletion. Any other request follows its case. */
function getAttendingName(request, record, attendingsById) {
  if (isAnswered(request)) {
    return attendingsById.get(request.attendingMemberId)?.name ?? null;
  }
  return attendingsById.get(record.attendingMemberId)?.name ?? record.attendingName;
}

/** The request that each case shows: the answered, the open or else the latest one. */
const selectRequestsByCaseId = createSelector([selectFeedbackRequests], (requests) => {
  const chooseRequest = (candidates) => candidates.find(isAnswered) ?? candidates.find(isOpen) ?? candidates[0];
  const groups = groupItems(requests, (request) => request.caseId);
  return new Map(Array.from(groups, ([caseId, caseRequests]) => [caseId, chooseRequest(caseRequests)]));
});

export const selectRequestOfCase = (state, caseId) => selectRequestsByCaseId(state).get(caseId);

function joinRequest(request, record, getProcedure, attendingsById) {
  return {
    ...request,
    surgeryDate: record.surgeryDate,
    role: record.role,
    procedureId: record.procedureId,
    procedure: getProcedure(record.procedureId),
    stepKeys: record.stepKeys,
    eye: record.eye,
    ...request.ratedOperation,
    attendingName: getAttendingName(request, record, attendingsById),
  };
}

/** One request for each undeleted case that has any, in case order. */
const selectCaseFeedback = createSelector(
  [selectCases, selectRequestsByCaseId, selectProcedureLookup, selectAttendingsById],
  (cases, requestsByCaseId, ...lookups) =>
    cases
      .filter((record) => requestsByCaseId.has(record.id))
      .map((record) => joinRequest(requestsByCaseId.get(record.id), record, ...lookups)),
);

export const selectFeedbackOfCase = createSelector(
  [selectRequestOfCase, selectCase, selectProcedureLookup, selectAttendingsById],
  (request, record, ...lookups) => request && record && joinRequest(request, record, ...lookups),
);

/** Latest first. An answer has the surgery date that it rated, which can differ from its case's. */
export const selectActiveRequests = createSelector([selectCaseFeedback], (requests) =>
  requests
    .filter((request) => request.status !== 'withdrawn')
    .sort((first, second) => Date.parse(second.surgeryDate) - Date.parse(first.surgeryDate)),
);

export const selectAnswers = createSelector([selectActiveRequests], (requests) => requests.filter(isAnswered));

export const selectOpenRequests = createSelector([selectCaseFeedback], (requests) => requests.filter(isOpen));

const selectAnswersLatestFirst = createSelector([selectRequestsByCaseId], (requestsByCaseId) =>
  Array.from(requestsByCaseId.values())
    .filter(isAnswered)
    .sort((first, second) => (first.answeredAt > second.answeredAt ? -1 : 1)),
);

export function selectLatestAnswer(state) {
  const answer = selectAnswersLatestFirst(state).find(({caseId}) => selectCase(state, caseId));
  return answer && selectFeedbackOfCase(state, answer.caseId);
}

/** The procedure groups that have cases in this fellowship and no answer, largest first. */
export const selectUnratedGroups = createSelector(
  [selectFellowshipCases, selectAnswers, selectProcedureLookup],
  (cases, answers, getProcedure) => {
    const ratedGroups = new Set(answers.map((answer) => answer.procedure.group));
    return Array.from(groupItems(cases, (record) => getProcedure(record.procedureId).group))
      .filter(([group]) => !ratedGroups.has(group))
      .map(([group, groupCases]) => ({group, cases: groupCases}))
      .sort((first, second) => second.cases.length - first.cases.length);
  },
);

/** The name of the attending who would receive a request on `record`. Routing can override the typed name. */
export const selectRecipientName = (state, record) =>
  selectAttendingsById(state).get(record.attendingMemberId)?.name ??
  (isUnassigned(record) ? 'your attending' : record.attendingName);
