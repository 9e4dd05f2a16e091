import vectors from '../../../vectors/case_labels.json';
import {CREDIT_LABELS} from '../operations/creditLabels';
import {GROUP_LABELS} from '../operations/groups';
import {STEP_LABELS} from '../operations/steps';
import {CASE_ROLE_LABELS, CATEGORY_LABELS, COMPLICATION_LABELS, EYE_LABELS} from './labels';

test('the labels of a case are those that the server writes in a data copy', () => {
  expect({
    category: CATEGORY_LABELS,
    role: CASE_ROLE_LABELS,
    eye: EYE_LABELS,
    step: STEP_LABELS,
    complication: COMPLICATION_LABELS,
    group: GROUP_LABELS,
    credit: CREDIT_LABELS,
  }).toEqual(vectors);
});
