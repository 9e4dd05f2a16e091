// The user's notification preferences. They are stored on the device, so that reminders stay correct offline.
import {saveUserValue, selectUserValue} from '../../storage/userValues';

const PREFERENCES_KEY = 'cache/notificationPreferences';
const PREFERENCES_LOCK = 'notificationPreferences';

/** @returns {import('../../api/types').Schemas['NotificationPreferences'] | undefined} */
export const selectPreferences = (state) => selectUserValue(state, PREFERENCES_KEY);

export const selectHasEnabledType = (state) => selectPreferences(state)?.enabledTypes.length > 0;

/** Stores the response of `sendRequest(apiClient)`. The lock keeps an older response from replacing a newer one. */
const updatePreferences =
  (sendRequest) =>
  (dispatch, _getState, {services, apiClient}) =>
    services.instanceChannel.runExclusive(PREFERENCES_LOCK, async () => {
      await dispatch(saveUserValue(PREFERENCES_KEY, await sendRequest(apiClient)));
    });

const fetchPreferences = (apiClient) =>
  apiClient.sendRequest('GET', '/notification-preferences', {requiredField: 'enabledTypes'});

export const refreshPreferences = () => updatePreferences(fetchPreferences);

/** Refreshes the preferences unless the stored ones have `version`, which the server's status names. */
export const refreshOutdatedPreferences = (version) => async (dispatch, getState) => {
  if (selectPreferences(getState())?.version !== version) {
    await dispatch(updatePreferences(async (apiClient) => ({...(await fetchPreferences(apiClient)), version})));
  }
};

export const setTypeEnabled = (pushService, type, isEnabled) =>
  updatePreferences(() => pushService.setEnabled(type, isEnabled));

/** An empty `acceptedTypes` declines the offer. */
export const answerOffer = (acceptedTypes) =>
  updatePreferences((apiClient) =>
    apiClient.sendRequest('POST', '/notification-offer/answer', {body: {acceptedTypes}}),
  );
