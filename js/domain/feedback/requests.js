// The state of a feedback request, and the operation that it is about.
import {describeOperation, sortStepKeys} from '../operations/steps';
import {joinDetails} from '../text/formatting';
import {CASE_ROLE_LABELS, EYE_LABELS} from '../text/labels';

export const isAnswered = (request) => request.status === 'answered';
export const isOpen = (request) => request.status === 'pending' || request.status === 'unrouted';

/** Returns the delivery state of an open request, as text for users. */
export function describeDelivery({status, emailedAt}) {
  if (status === 'unrouted') {
    return 'Waiting for the director';
  }
  return emailedAt ? 'Sent by email' : 'Waiting in the app';
}

/** "PPV for RD · EL/SF6 · Left eye · Primary". */
export const describeRequestedOperation = ({procedure, stepKeys, eye, role}) =>
  joinDetails(describeOperation(procedure, stepKeys), EYE_LABELS[eye], CASE_ROLE_LABELS[role]);

const getRatedFieldsKey = ({procedure, stepKeys, eye, role, surgeryDate}) =>
  [procedure.name, sortStepKeys(stepKeys), eye, role, surgeryDate].join('|');

/** Whether `operation` was edited after an answer rated it as `ratedOperation`. */
export const hasChangedSinceRating = (operation, ratedOperation) =>
  Boolean(ratedOperation) && getRatedFieldsKey(operation) !== getRatedFieldsKey(ratedOperation);
