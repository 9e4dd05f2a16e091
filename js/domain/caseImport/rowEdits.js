import {buildCandidate} from '../operations/parseOperation';
import {getRequirementKeys} from '../operations/requirementKeys';
import {toOperationOption} from './matching/operationOptions';

/**
 * The user's corrections of one row. `options` replace its values by field. `isIncluded` imports a duplicate.
 *
 * @typedef {{options?: object, isExcluded?: boolean, isIncluded?: boolean}} RowEdit
 */

// Each pair is a repair without a buckle and with one.
const REPAIR_NAME_PAIRS = [
  ['PPV for RD', 'PPV + SB'],
  ['Complex RD repair', 'Complex RD repair + SB'],
];

/** Returns the RowEdit `edit` with `option` for `field`. A procedure brings its own steps, which replace edited ones. */
export function editField(edit, field, option) {
  const options = {...edit?.options, [field]: option};
  if (field === 'procedureId') {
    delete options.stepKeys;
  }
  return {...edit, options};
}

/** Returns the checked `rows` whose CPT number does not say whether a buckle was placed. */
export const listPossibleBuckles = (rows) =>
  rows.filter(({source, activity}) => !activity && source.groups.procedureId.mayOmitBuckle);

export const hasBuckle = ({options, values}) =>
  getRequirementKeys(options.procedureId.procedure, values.stepKeys).includes('scleral_buckle');

/** Returns the procedure option of the checked `row` with a buckle if it has none, and otherwise without its buckle. */
export function toggleBuckle(row, procedures) {
  const option = row.options.procedureId;
  const addsBuckle = !hasBuckle(row);
  const name = REPAIR_NAME_PAIRS.find((pair) => pair.includes(option.procedure.name))?.[Number(addsBuckle)];
  const procedure = procedures.find((other) => !other.custom && other.name === name) ?? option.procedure;
  const otherStepKeys = row.values.stepKeys.filter((key) => key !== 'scleral_buckle');
  const {stepKeys} = buildCandidate(procedure, addsBuckle ? [...otherStepKeys, 'scleral_buckle'] : otherStepKeys);
  return {...option, ...toOperationOption(procedure, stepKeys)};
}
