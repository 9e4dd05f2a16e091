import {startSession} from '../../session/sessionActions';

const requestSession =
  (path, values) =>
  async (dispatch, _getState, {services, apiClient}) => {
    const body = {...values, client: services.clientType};
    await dispatch(startSession(await apiClient.sendAnonymousRequest('POST', path, {body})));
  };

/** @param {import('../../api/types').Schemas['RegistrationBody']} values */
export const registerAccount = (values) => requestSession('/auth/register', values);

/** @param {import('../../api/types').Schemas['PasswordResetBody']} values */
export const resetPassword = (values) => requestSession('/auth/password-reset', values);
