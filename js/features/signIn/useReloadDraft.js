import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../state/services';

// The form works without its draft.
const ignoreStorageError = () => {};

/**
 * Stores the JSON value `draft` until it is null or the component unmounts. A reload and a terminated process unmount
 * nothing, so the next mount passes the stored value to `onRestore`.
 */
export function useReloadDraft(name, draft, onRestore) {
  const services = useServices();
  const storage = services.tabStorage ?? services.storage;
  const key = `signInDraft:${name}`;
  const json = draft && JSON.stringify(draft);
  const [isLoaded, setIsLoaded] = useState(false);
  const restoreDraft = useEffectEvent(onRestore);

  useEffect(() => {
    storage
      .getItem(key)
      .then((storedJson) => storedJson && restoreDraft(JSON.parse(storedJson)))
      .catch(ignoreStorageError)
      .finally(() => setIsLoaded(true));
    return () => {
      storage.removeItem(key).catch(ignoreStorageError);
    };
  }, [storage, key]);

  useEffect(() => {
    if (isLoaded) {
      (json ? storage.setItem(key, json) : storage.removeItem(key)).catch(ignoreStorageError);
    }
  }, [storage, key, json, isLoaded]);
}
