import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {invalidateQueries} from '../../api/queryCache';
import {useSubmitForm} from '../../components/forms/useSubmitForm';
import {isSameValue} from '../../domain/collections';

const listChangedEntries = (values, original) =>
  Object.entries(values).filter(([name, value]) => !isSameValue(value, original[name]));

/**
 * A useSubmitForm for server data that colleagues can also edit. `values` must come from a mounted query.
 * The body for `onSubmit` includes `original`, the values that the form opened with. If the server refuses those as
 * stale, the fields that a colleague changed take their new values, and the other fields keep the user's edits.
 */
export function useEditForm({values, defaultValues = values, onSubmit}) {
  const dispatch = useDispatch();
  const [{original, isStale}, setBaseline] = useState({original: values, isStale: false});
  const form = useSubmitForm({
    defaultValues,
    async onSubmit(body) {
      try {
        await onSubmit({...body, original});
      } catch (error) {
        if (error.code === 'stale_form') {
          setBaseline({original, isStale: true});
          dispatch(invalidateQueries());
        }
        throw error;
      }
    },
  });

  const {setValue} = form;
  useEffect(() => {
    const changes = isStale ? listChangedEntries(values, original) : [];
    if (changes.length > 0) {
      changes.filter(([name]) => name in defaultValues).forEach(([name]) => setValue(name, defaultValues[name]));
      setBaseline({original: values, isStale: false});
    }
  }, [isStale, values, original, defaultValues, setValue]);

  return form;
}
