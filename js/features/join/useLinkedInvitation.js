import {useCallback, useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useApiMutation} from '../../components/hooks/useApiMutation';
import {useLinkFragment} from '../../components/hooks/useLinkFragment';
import {selectIsOnline} from '../../state/deviceSlice';

/** Returns the `invitation` that the opened link names, or an `error`. Both are undefined while it loads. */
export function useLinkedInvitation() {
  const fragment = useLinkFragment();
  const requestPreview = useApiMutation('POST', '/auth/invitation', {isAnonymous: true});
  const [result, setResult] = useState({});
  const isOnline = useSelector(selectIsOnline);
  const hasReconnected = isOnline && result.error?.code === 'offline';

  const loadInvitation = useCallback(async () => {
    setResult({});
    const parameters = new URLSearchParams(fragment);
    const body = {email: parameters.get('email'), code: parameters.get('code')};
    try {
      setResult({invitation: {...body, ...(await requestPreview({body}))}});
    } catch (error) {
      setResult({error});
    }
  }, [fragment, requestPreview]);

  useEffect(() => {
    if (fragment !== undefined) {
      loadInvitation();
    }
  }, [fragment, loadInvitation]);

  useEffect(() => {
    if (hasReconnected) {
      loadInvitation();
    }
  }, [hasReconnected, loadInvitation]);

  return {...result, loadInvitation};
}
