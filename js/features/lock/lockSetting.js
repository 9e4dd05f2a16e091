import {saveUserValue, selectUserValue} from '../../storage/userValues';

/** A boolean that belongs to one user on one device. It is absent until the user answers the offer. */
const LOCK_ENABLED_KEY = 'local/isLockEnabled';

export const selectIsLockEnabled = (state) => selectUserValue(state, LOCK_ENABLED_KEY) === true;

export const selectHasLockChoice = (state) => selectUserValue(state, LOCK_ENABLED_KEY) !== undefined;

export const declineLock = () => saveUserValue(LOCK_ENABLED_KEY, false);

const saveLockChoice =
  (isEnabled) =>
  async (dispatch, _getState, {apiClient}) => {
    await dispatch(saveUserValue(LOCK_ENABLED_KEY, isEnabled));
    // The server's copy is informational, so the setting also changes offline.
    apiClient.sendRequest('PUT', '/lock/preference', {body: {biometricEnabled: isEnabled}}).catch(() => {});
  };

export const disableLock = () => saveLockChoice(false);

/** Enables the lock only after a prompt has shown that the user can open it. Resolves to the prompt's outcome. */
export const enableLock =
  () =>
  async (dispatch, _getState, {services}) => {
    const outcome = await services.biometrics.authenticate('Turn on the lock for Plana');
    if (outcome === 'succeeded') {
      await dispatch(saveLockChoice(true));
    }
    return outcome;
  };
