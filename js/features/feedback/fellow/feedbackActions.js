// A fellow's changes to their own requests. They work offline.
import {v4 as createUuid} from 'uuid';
import {isAcceptedByServer, saveRecords} from '../../../sync/recordActions';

export function buildFeedbackRequest(caseId, note, createdAt) {
  return {id: createUuid(), caseId, note: note.trim() || null, status: 'pending', createdAt};
}

export const requestFeedback = (caseId, note) =>
  saveRecords({feedbackRequests: [buildFeedbackRequest(caseId, note, new Date().toISOString())]});

/** A request that the server has not accepted is also deleted, because the server never refuses a deletion. */
export function buildWithdrawal(request) {
  return {
    id: request.id,
    status: 'withdrawn',
    deletedAt: isAcceptedByServer(request) ? null : new Date().toISOString(),
  };
}

export const withdrawRequest = (request) => saveRecords({feedbackRequests: [buildWithdrawal(request)]});
