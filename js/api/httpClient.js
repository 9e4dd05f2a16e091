import createClient from 'openapi-fetch';
import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 20_000;

const OFFLINE = {status: 0, code: 'offline', message: 'You’re offline. Connect and try again.'};
const UNREACHABLE = {status: 0, code: 'unreachable', message: 'Can’t reach the server. Check your connection.'};
const UNEXPECTED = {code: 'unexpected_response', message: 'Something went wrong on our side. Try again shortly.'};

/** Sends requests without authentication. Every failure rejects with an ApiError. */
export function createHttpClient({serverUrl, fetch, isOnline}) {
  /** @type {import('openapi-fetch').Client<import('./types').Paths>} */
  const client = createClient({baseUrl: serverUrl, fetch});
  const activeControllers = new Set();

  /** Settles at the timeout even if the transport ignores the abort signal, so a late response is never used. */
  async function sendWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const abortion = new Promise((_resolve, reject) => controller.signal.addEventListener('abort', reject));
    activeControllers.add(controller);
    try {
      return await Promise.race([client.request(method, path, {...options, signal: controller.signal}), abortion]);
    } catch {
      throw new ApiError(UNREACHABLE);
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  }

  return {
    async sendRequest(method, path, options) {
      if (!isOnline()) {
        throw new ApiError(OFFLINE);
      }
      const {data, error, response} = await sendWithTimeout(method, path, options);
      if (!response.ok) {
        const hasUserMessage = error?.code && response.status !== 500;
        throw new ApiError({...(hasUserMessage ? error : UNEXPECTED), status: response.status});
      }
      return data ?? null;
    },

    abortRequests() {
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
