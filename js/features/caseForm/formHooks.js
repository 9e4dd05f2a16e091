import {createContext, createRef, useContext, useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {selectToday} from '../../state/deviceSlice';
import {selectProgramFellowship} from '../../sync/accountSelectors';
import {createFormStore} from './formStore';

const TEXT_INPUT_FIELDS = ['diagnosis', 'patientCode', 'note'];

/** The result of useCaseForm. */
export const FormContext = createContext(null);

function createForm(inputs) {
  const store = createFormStore(inputs);

  function focusField(field) {
    store.updateState({focusRequest: {field}});
    if (!TEXT_INPUT_FIELDS.includes(field)) {
      Keyboard.dismiss();
    }
  }

  return {...store, focusField, scrollRef: createRef()};
}

/**
 * Returns a form whose identity is constant and whose state follows `inputs`.
 *
 * @param {import('./formStore').FormInputs} inputs
 */
export function useCaseForm(inputs) {
  const fellowship = useSelector((state) => selectProgramFellowship(state, inputs.programId));
  const today = useSelector(selectToday);
  const [form] = useState(() => createForm({...inputs, fellowship, today}));
  useLayoutEffect(() => form.updateState({...inputs, fellowship, today}));
  return form;
}

export const useFormContext = () => useContext(FormContext);

/** Renders again when the result of `selectValue(state)` changes, so it must not create an object. */
export function useFormState(selectValue) {
  const {subscribe, getState} = useFormContext();
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}

export const useFieldValue = (field) => useFormState(({values}) => values[field]);

export const useFieldError = (field) => useFormState(({errors}) => errors[field]);
