import {throwReadError} from '../storage/StorageError';
import {ApiError, SESSION_EXPIRED} from './ApiError';
import {createHttpClient} from './httpClient';
import {createWriteRunner} from './idempotency';

const TOKEN_LOCK = 'tokens';
const REVOCATION_TIMEOUT_MS = 3000;

/**
 * Sends requests as the signed-in user. A 401 triggers one token refresh, which parallel requests share.
 * Only a refused refresh calls `onSessionRefused(code)`; a timeout or a 5xx leaves the session open.
 */
export function createApiClient({services, isOnline, onSessionRefused}) {
  const {tokenStorage, instanceChannel} = services;
  const httpClient = createHttpClient({serverUrl: services.serverUrl, fetch: services.fetch, isOnline});
  // Each request keeps the session that it started with, so it can never continue as another user.
  let currentSession = null;

  function checkSession(session) {
    if (session === null || session !== currentSession) {
      throw new ApiError(SESSION_EXPIRED);
    }
  }

  async function rotateTokens(session) {
    checkSession(session);
    if (!session.tokens) {
      throw new ApiError(SESSION_EXPIRED);
    }
    const headers = tokenStorage.getRefreshHeaders(session.tokens);
    const tokens = await httpClient.sendRequest('POST', '/auth/refresh', {headers, requiredField: 'accessToken'});
    // Browser tabs share the refresh cookie, and another tab may have signed in as someone else.
    if (tokens.userId !== session.userId) {
      throw new ApiError(SESSION_EXPIRED);
    }
    session.tokens = tokens;
    await tokenStorage.saveTokens(tokens);
  }

  async function refreshSession(session) {
    try {
      await instanceChannel.runExclusive(TOKEN_LOCK, () => rotateTokens(session));
    } catch (error) {
      if (error.status === 401 && session === currentSession) {
        onSessionRefused(error.code);
      }
      throw error;
    } finally {
      session.pendingRefresh = null;
    }
  }

  async function sendAuthorized(session, method, path, options) {
    checkSession(session);
    const headers = {Authorization: `Bearer ${session.tokens.accessToken}`};
    const data = await httpClient.sendRequest(method, path, {...options, headers});
    checkSession(session);
    return data;
  }

  return {
    sendAnonymousRequest: httpClient.sendRequest,
    runWrite: createWriteRunner(),

    /**
     * @param {string} method
     * @param {keyof import('./types').Paths} path
     * @param {{params?: {path?: object, query?: object}, body?: object}} [options]
     */
    async sendRequest(method, path, options) {
      const session = currentSession;
      checkSession(session);
      session.tokens ??= await tokenStorage.loadTokens().catch(throwReadError);
      const usedTokens = session.tokens;
      if (usedTokens?.accessToken) {
        try {
          return await sendAuthorized(session, method, path, options);
        } catch (error) {
          if (error.status !== 401) {
            throw error;
          }
        }
      }
      if (session.tokens?.accessToken === usedTokens?.accessToken) {
        session.pendingRefresh ??= refreshSession(session);
        await session.pendingRefresh;
      }
      return sendAuthorized(session, method, path, options);
    },

    /** Without `tokens`, the first request loads them from token storage. */
    openSession(userId, tokens = null) {
      currentSession = {userId, tokens, pendingRefresh: null};
    },

    closeSession() {
      currentSession = null;
      httpClient.abortRequests();
    },

    /** Revokes the stored refresh token. Sign-out also works offline, so this resolves to an error code or null. */
    async revokeTokens() {
      const timer = setTimeout(httpClient.abortRequests, REVOCATION_TIMEOUT_MS);
      try {
        const headers = tokenStorage.getRefreshHeaders(await tokenStorage.loadTokens());
        await httpClient.sendRequest('POST', '/auth/logout', {headers});
        return null;
      } catch (error) {
        return error.code ?? null;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
