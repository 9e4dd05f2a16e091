import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {queryCache} from '../../api/queryCache';
import {requestSync} from '../../sync/syncEngine';
import {useToast} from '../status/Toast';

/**
 * Returns `sendMutation({path, header, body}, successMessage)`, which resolves to the response body and rejects with
 * `{status, code, message, field}`. It shows `successMessage`, if there is one, after the request succeeds.
 *
 * @param {'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @param {keyof import('../../api/types').Paths} route
 * @param {object} [options]
 * @param {boolean} [options.isAnonymous]
 * @param {boolean} [options.waitsForSync] Resolves only after the following sync has refreshed GET /me.
 */
export function useApiMutation(method, route, {isAnonymous = false, waitsForSync = false} = {}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  return useCallback(
    async ({body, ...params} = {}, successMessage = null) => {
      const request = {method, path: route, params, body, isAnonymous};
      const data = await dispatch(queryCache.endpoints.writeResource.initiate(request, {track: false})).unwrap();
      if (waitsForSync) {
        await dispatch(requestSync());
      }
      if (successMessage) {
        showToast({message: successMessage});
      }
      return data;
    },
    [dispatch, showToast, method, route, isAnonymous, waitsForSync],
  );
}
