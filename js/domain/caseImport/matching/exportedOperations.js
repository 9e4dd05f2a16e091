// Plana's export has exact names and labels, so it is read literally. A custom "PPV/SB" there is not shorthand.
import {CREDIT_LABELS} from '../../operations/creditLabels';
import {GROUP_LABELS} from '../../operations/groups';
import {validateProcedureName} from '../../operations/procedures';
import {STEP_LABELS} from '../../operations/steps';
import {CATEGORY_LABELS} from '../../text/labels';
import {getTextKey} from '../textKeys';
import {buildCertainMatch} from './match';
import {toNewProcedureOption, toOperationOption} from './operationOptions';

const parseLabel = (text, labels) => Object.keys(labels).find((key) => getTextKey(labels[key]) === getTextKey(text));
const parseLabels = (text, labels) => (text ? text.split(';').map((label) => parseLabel(label, labels)) : []);

/** The export of release 1.1.0 has neither column, so its custom procedures take the defaults of their category. */
function parseCustomFields(cells) {
  const group = parseLabel(cells.group, GROUP_LABELS);
  const requirementKeys = parseLabels(cells.requirements, CREDIT_LABELS).filter(Boolean);
  return {...(group && {group}), ...(cells.requirements && {requirementKeys})};
}

/** Returns the match for a row as the export wrote it, or undefined if the row was added or edited afterward. */
export function matchExportedOperation(cells, procedures) {
  const {procedure: name} = cells;
  const category = parseLabel(cells.category, CATEGORY_LABELS);
  const stepKeys = parseLabels(cells.steps, STEP_LABELS);
  if (!category || stepKeys.includes(undefined)) {
    return undefined;
  }
  // Two offline devices can create the same custom procedure, and the copies are interchangeable.
  const procedure = procedures.find(
    (other) => other.category === category && getTextKey(other.name) === getTextKey(name),
  );
  if (procedure) {
    return !cells.cpt || cells.cpt === procedure.cptCode
      ? buildCertainMatch(toOperationOption(procedure, stepKeys))
      : undefined;
  }
  if (cells.cpt || validateProcedureName(name, [])) {
    return undefined;
  }
  return buildCertainMatch(toNewProcedureOption({name, category, ...parseCustomFields(cells)}, stepKeys));
}
