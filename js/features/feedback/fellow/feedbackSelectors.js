// A fellow's own feedback requests, joined with their cases.
import {createSelector} from '@reduxjs/toolkit';
import {groupItems} from '../../../domain/collections';
import {selectAccount, selectAttendingsById, selectProgram} from '../../../sync/accountSelectors';
import {selectCases, selectFeedbackRequests, selectProcedureLookup} from '../../../sync/recordSelectors';

export const isAnswered = (request) => request.status === 'answered';
export const isOpen = (request) => request.status === 'pending' || request.status === 'unrouted';

export const selectCanRequestFeedback = (state) =>
  Boolean(selectProgram(state)?.feedbackEnabled && selectAccount(state).permissions.includes('log_cases'));

/** An answer has its author's name, or null after that account's deletion. Any other request follows its case. */
function getAttendingName(request, record, attendingsById) {
  if (isAnswered(request)) {
    return attendingsById.get(request.attendingMemberId)?.name ?? null;
  }
  return attendingsById.get(record.attendingMemberId)?.name ?? record.attendingName;
}

/** One request for each undeleted case that has any, in case order: the answered, the open or else the latest one. */
const selectCaseFeedback = createSelector(
  [selectCases, selectFeedbackRequests, selectProcedureLookup, selectAttendingsById],
  (cases, requests, getProcedure, attendingsById) => {
    const requestsByCaseId = groupItems(requests, (request) => request.caseId);
    return cases
      .filter((record) => requestsByCaseId.has(record.id))
      .map((record) => {
        const caseRequests = requestsByCaseId.get(record.id);
        const request = caseRequests.find(isAnswered) ?? caseRequests.find(isOpen) ?? caseRequests[0];
        return {
          ...request,
          surgeryDate: record.surgeryDate,
          role: record.role,
          procedureId: record.procedureId,
          procedure: getProcedure(record.procedureId),
          stepKeys: record.stepKeys,
          eye: record.eye,
          attendingName: getAttendingName(request, record, attendingsById),
        };
      });
  },
);

export const selectActiveRequests = createSelector([selectCaseFeedback], (requests) =>
  requests.filter((request) => request.status !== 'withdrawn'),
);

const selectAnswers = createSelector([selectCaseFeedback], (requests) => requests.filter(isAnswered));

export const selectOpenRequests = createSelector([selectCaseFeedback], (requests) => requests.filter(isOpen));

export const selectLatestAnswer = createSelector([selectAnswers], (answers) =>
  answers.reduce((latest, answer) => (answer.answeredAt > latest.answeredAt ? answer : latest), answers[0]),
);

export const selectFeedbackOfCase = (state, caseId) =>
  selectCaseFeedback(state).find((request) => request.caseId === caseId);
