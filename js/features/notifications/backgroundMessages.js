import {selectServerStatus} from '../../sync/syncSlice';
import {selectHasEnabledType} from './preferences';

/** Displays the messages that the latest sync found. PushProvider does this while the app is active. */
export const displayDueMessages =
  () =>
  async (_dispatch, getState, {services, apiClient}) => {
    const pushService = services.createPushService(apiClient);
    const isDue = selectHasEnabledType(getState()) && selectServerStatus(getState())?.isDeliveryDue;
    // The server delivers a message once. Without permission, it waits to become a toast in the open app.
    if (isDue && (await pushService.getPermission()) === 'granted') {
      pushService.onMessage(pushService.displayMessage);
      await pushService.checkMessages();
    }
  };
