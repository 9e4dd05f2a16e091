import {isOpen} from '../../domain/feedback/requests';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectFeedbackRequests} from '../../sync/recordSelectors';
import {buildFeedbackRequest, buildWithdrawal} from '../feedback/fellow/feedbackActions';

/**
 * Deletes cases, all or none, and resolves to the action that restores them.
 * The server withdraws a deleted case's open feedback request, and a withdrawal is final, so that action requests it
 * again. It also withdraws the earlier request, because the deletion may not have reached the server.
 */
export const deleteCases = (caseIds) => async (dispatch, getState) => {
  const deletedIds = new Set(caseIds);
  const feedbackRequests = selectFeedbackRequests(getState())
    .filter((request) => isOpen(request) && deletedIds.has(request.caseId))
    .flatMap((request) => [
      buildWithdrawal(request),
      buildFeedbackRequest(request.caseId, request.note ?? '', new Date().toISOString()),
    ]);
  const undoChanges = await dispatch(deleteRecords({cases: caseIds}));
  return saveRecords({...undoChanges, feedbackRequests});
};
