import {createContext, useContext} from 'react';

export const PushContext = createContext(null);

/**
 * @returns {{
 *   pushService: import('../../state/services').PushService,
 *   permission: ?import('../../state/services').PushPermission,
 *   registerDevice: () => Promise<void>,
 *   pressedMessage: ?import('../../state/services').PushMessage,
 *   setPressedMessage: Function,
 * }}
 */
export function usePush() {
  return useContext(PushContext);
}
