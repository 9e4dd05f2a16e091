// The state of one open case form. It is kept outside React, so that a change renders only the controls that show it.
import {listEmptyFields, validateCase} from '../../domain/cases/caseValidation';

/**
 * @typedef {object} FormInputs
 * @property {string} programId
 * @property {object} baseValues The values of the fields that the user has not changed.
 * @property {(baseValues: object) => object} [createChanges] Returns the `changes` to which the first one is added.
 * @property {object} [acceptedValues] As for validateCase.
 * @property {?string} [carriedOverRole]
 * @property {boolean} [canRequestFeedback]
 */

function deriveState(state) {
  const enteredValues = {...state.baseValues, ...state.changes};
  const isRequestBlocked = Boolean(enteredValues.isFeedbackRequested) && !state.canRequestFeedback;
  const values = isRequestBlocked ? {...enteredValues, isFeedbackRequested: false} : enteredValues;
  const emptyFields = listEmptyFields(values);
  // Next leads to the empty fields, so only a field with a value shows an error.
  const errorEntries = Object.entries(validateCase(values, state)).filter(([field]) => !emptyFields.includes(field));
  return {...state, values, isRequestBlocked, emptyFields, errors: Object.fromEntries(errorEntries)};
}

/**
 * The state has `inputs`, what deriveState adds, and:
 *
 * - `changes`: the values that the user has entered, or null before the first.
 * - `focusRequest`: `{field}` names the field whose sheet is open, or that Next or Save has led to. Each request is a
 *   new object.
 * - `isSubmitted`: whether Log case has started to write its case.
 *
 * @param {FormInputs & {fellowship: object, today: string}} inputs
 */
export function createFormStore(inputs) {
  const listeners = new Set();
  let state = deriveState({...inputs, changes: null, focusRequest: null, isSubmitted: false});

  function updateState(update) {
    state = deriveState({...state, ...update});
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    updateState,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    changeValues(values) {
      updateState({changes: {...(state.changes ?? state.createChanges?.(state.baseValues)), ...values}});
    },
  };
}
