import Cookies from 'js-cookie';

const CSRF_COOKIE = 'csrf_refresh_token';

/**
 * The refresh token is an HttpOnly cookie and the access token stays in memory, so this stores nothing.
 * The server refuses the refresh cookie without the value of the CSRF cookie.
 */
export const tokenStorage = {
  loadTokens: async () => (Cookies.get(CSRF_COOKIE) ? {accessToken: null} : null),
  saveTokens: async () => {},
  clearTokens: async () => Cookies.remove(CSRF_COOKIE),
  getRefreshHeaders: () => ({'X-CSRF-TOKEN': Cookies.get(CSRF_COOKIE)}),
};
