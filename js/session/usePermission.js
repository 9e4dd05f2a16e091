import {useSelector} from 'react-redux';
import {selectAccount} from '../sync/accountSelectors';

/** @param {import('../api/types').Schemas['Permission']} permission */
export function usePermission(permission) {
  return useSelector((state) => selectAccount(state)?.permissions.includes(permission) ?? false);
}
