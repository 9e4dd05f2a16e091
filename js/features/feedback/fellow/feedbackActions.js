// A fellow's changes to their own requests. They work offline.
import {v4 as createUuid} from 'uuid';
import {saveRecords} from '../../../sync/recordActions';
import {selectFeedbackRequests} from '../../../sync/recordSelectors';
import {isAcceptedByServer} from './feedbackSelectors';

export function buildFeedbackRequest(caseId, note, createdAt) {
  return {id: createUuid(), caseId, note: note.trim() || null, status: 'pending', createdAt};
}

export const requestFeedback = (caseId, note) =>
  saveRecords({feedbackRequests: [buildFeedbackRequest(caseId, note, new Date().toISOString())]});

/** A request that the server has not accepted is also deleted, because the server never refuses a deletion. */
function buildWithdrawal(request) {
  return {
    id: request.id,
    status: 'withdrawn',
    deletedAt: isAcceptedByServer(request) ? null : new Date().toISOString(),
  };
}

export const withdrawRequest = (request) => saveRecords({feedbackRequests: [buildWithdrawal(request)]});

/** The server withdraws the requests that it has. Any other would wait indefinitely for a case that was refused. */
export const deleteCaseWithRequests = (caseId) => (dispatch, getState) => {
  const feedbackRequests = selectFeedbackRequests(getState())
    .filter((request) => request.caseId === caseId && !isAcceptedByServer(request))
    .map(buildWithdrawal);
  return dispatch(saveRecords({cases: [{id: caseId, deletedAt: new Date().toISOString()}], feedbackRequests}));
};
