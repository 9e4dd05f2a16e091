import {isOpen} from '../../domain/feedback/requests';
import {deleteRecords, saveRecords} from '../../sync/recordActions';
import {selectFeedbackRequests} from '../../sync/recordSelectors';
import {buildFeedbackRequest} from '../feedback/fellow/feedbackActions';

/**
 * Deletes cases, all or none, and resolves to the action that restores them.
 * A deletion withdraws a case's open feedback request, and a withdrawal is final, so that action requests it again.
 */
export const deleteCases = (caseIds) => async (dispatch, getState) => {
  const deletedIds = new Set(caseIds);
  const feedbackRequests = selectFeedbackRequests(getState())
    .filter((request) => isOpen(request) && deletedIds.has(request.caseId))
    .map(({caseId, note}) => buildFeedbackRequest(caseId, note ?? '', new Date().toISOString()));
  await dispatch(deleteRecords({cases: caseIds}));
  return saveRecords({cases: caseIds.map((id) => ({id, deletedAt: null})), feedbackRequests});
};
