import {buildCsv} from '../cases/caseCsv';
import {formatFieldValue} from '../cases/caseFields';
import {GROUP_LABELS} from '../operations/groups';
import {DELETED_AUTHOR_NAME} from '../text/attendingNames';
import {CASE_ROLE_LABELS, EYE_LABELS, ZWISCH_LEVEL_LABELS} from '../text/labels';
import {describeDelivery, isAnswered} from './requests';

function describeStatus(request) {
  if (!isAnswered(request)) {
    return describeDelivery(request);
  }
  return request.isUnrequested ? 'Given without a request' : 'Answered';
}

const COLUMNS = {
  Date: (request) => request.surgeryDate,
  Fellow: (request) => request.fellowName,
  Attending: (request) => request.attendingName ?? (isAnswered(request) ? DELETED_AUTHOR_NAME : ''),
  Group: (request) => GROUP_LABELS[request.procedure.group],
  Procedure: (request) => request.procedure.name,
  Steps: (request) => formatFieldValue('stepKeys', request.stepKeys),
  Eye: (request) => EYE_LABELS[request.eye],
  Role: (request) => CASE_ROLE_LABELS[request.role],
  Status: describeStatus,
  Level: (request) => ZWISCH_LEVEL_LABELS[request.zwischLevel],
  Comment: (request) => request.comment,
  'Fellow’s note': (request) => request.note,
};

/** @param {import('../../api/types').Schemas['SentRequest'][]} requests */
export function buildFeedbackCsv(requests) {
  const rows = requests.map((request) => Object.values(COLUMNS).map((getText) => getText(request)));
  return buildCsv(Object.keys(COLUMNS), rows);
}
