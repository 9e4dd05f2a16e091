import {useEffect, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {saveUserValue, selectUserValue} from '../../storage/userValues';

const TYPED_FIELDS = ['kind', 'title', 'body'];

/** A failed write is ignored: the text is still in the form, which asks before it is discarded. */
const saveValues = (key, values) => (dispatch) => dispatch(saveUserValue(key, values)).catch(() => {});

/**
 * Keeps the unsaved changes to `post` on the device, and restores them into `form` after a reload.
 * `clearStoredChanges` deletes them, and `discardChanges` also resets the form.
 */
export function useUnsavedPost(post, {reset, subscribe}) {
  const dispatch = useDispatch();
  const store = useStore();
  const key = `local/unsavedPosts/${post.id ?? 'new'}`;
  const [restoredValues, setRestoredValues] = useState(() => selectUserValue(store.getState(), key));

  useEffect(() => {
    if (restoredValues) {
      reset(restoredValues, {keepDefaultValues: true});
    }
  }, [reset, restoredValues]);

  useEffect(() => {
    function saveChanges({values}) {
      const hasChanges = TYPED_FIELDS.some((field) => values[field] !== post[field]);
      dispatch(saveValues(key, hasChanges ? {...values} : null));
    }
    return subscribe({formState: {values: true}, callback: saveChanges});
  }, [dispatch, key, post, subscribe]);

  const clearStoredChanges = () => dispatch(saveValues(key, null));

  function discardChanges() {
    setRestoredValues(null);
    reset();
    clearStoredChanges();
  }

  return {isRestored: Boolean(restoredValues), clearStoredChanges, discardChanges};
}
