import {startSession} from '../../session/sessionActions';

const requestSession =
  (path, values) =>
  async (dispatch, _getState, {services, apiClient}) => {
    const body = {...values, client: services.clientType};
    // The request uses up the code, so a retry must also be safe if only starting the session has failed.
    await apiClient.runWrite({method: 'POST', path, body}, async (options) => {
      await dispatch(startSession(await apiClient.sendAnonymousRequest('POST', path, options)));
    });
  };

/** @param {import('../../api/types').Schemas['RegistrationBody']} values */
export const registerAccount = (values) => requestSession('/auth/register', values);

/** @param {import('../../api/types').Schemas['PasswordResetBody']} values */
export const resetPassword = (values) => requestSession('/auth/password-reset', values);
