import {CATEGORY_DEFAULTS} from '../../operations/groups';
import {describeOperation} from '../../operations/steps';
import {getTextKey} from '../textKeys';

/** Identifies a custom procedure that has no id yet. */
export const getNewProcedureKey = ({name, category}) => `${category}/${getTextKey(name)}`;

export const getOptionKey = ({value, stepKeys = [], count = 1}) => `${value} ${stepKeys} ${count}`;

export function toOperationOption(procedure, stepKeys = []) {
  return {value: procedure.id, label: describeOperation(procedure, stepKeys), procedure, stepKeys};
}

export const addCount = (option, count) => ({...option, count, label: `${option.label} × ${count}`});

/** Returns the option for a custom procedure that is created when the import is confirmed. */
export function toNewProcedureOption({name, category, ...fields}, stepKeys) {
  const id = getNewProcedureKey({name, category});
  const procedure = {...CATEGORY_DEFAULTS[category], ...fields, id, name: name.trim(), category, custom: true};
  return {...toOperationOption(procedure, stepKeys), isNew: true};
}
