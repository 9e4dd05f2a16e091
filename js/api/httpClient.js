import createClient from 'openapi-fetch';
import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 20_000;

const OFFLINE = {status: 0, code: 'offline', message: 'You’re offline. Connect and try again.'};
const UNREACHABLE = {status: 0, code: 'unreachable', message: 'Can’t reach the server. Check your connection.'};
const UNEXPECTED = {code: 'unexpected_response', message: 'Something went wrong on our side. Try again shortly.'};

const isErrorBody = (body) => typeof body?.code === 'string' && typeof body.message === 'string';

/** Retry-After holds seconds or a date. Returns 0 if it is missing or malformed. */
function getRetryAfterMs({headers}) {
  const value = headers.get('Retry-After');
  const delayMs = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

/** Returns the body of a successful response. A response that lacks the API's shape came from a proxy. */
function readResponse({data, error, response}, requiredField) {
  if (!response.ok) {
    const {status} = response;
    const details = isErrorBody(error) ? {...(status === 500 ? UNEXPECTED : error), status} : UNREACHABLE;
    throw new ApiError({...details, retryAfterMs: getRetryAfterMs(response)});
  }
  const hasExpectedBody = requiredField ? data?.[requiredField] !== undefined : data || response.status === 204;
  if (!hasExpectedBody) {
    throw new ApiError(UNREACHABLE);
  }
  return data ?? null;
}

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
    /** `requiredField` guards a response that the device stores against a proxy's JSON. */
    async sendRequest(method, path, {requiredField, ...options} = {}) {
      if (!isOnline()) {
        throw new ApiError(OFFLINE);
      }
      return readResponse(await sendWithTimeout(method, path, options), requiredField);
    },

    abortRequests() {
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
