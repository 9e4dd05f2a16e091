import {StorageError} from '../storage/StorageError';

export const SESSION_EXPIRED = {
  status: 401,
  code: 'session_expired',
  message: 'Your session has expired. Sign in again.',
};

const STORAGE_MESSAGES = {
  read: 'Couldn’t read the data on this device. Reopen Plana and try again.',
  write: 'Couldn’t save on this device. Free up space and try again.',
};

/** A failed request. `status` is 0 if the API did not answer. `message` is written for users. */
export class ApiError extends Error {
  /** @param {{status: number, retryAfterMs?: number} & import('./types').Schemas['ErrorBody']} details */
  constructor({status, code, message, field, retryAfterMs}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterMs = retryAfterMs;
  }
}

// A query or a mutation rejects with a plain copy of its ApiError.
const isRequestError = (error) => error.status !== undefined;

/** Whether the same request can succeed later. */
export const isTransientError = ({status}) => [0, 408, 429].includes(status) || status >= 500;

/** Returns text for users. `fallbackMessage` describes a failure of neither a request nor the storage. */
export function getErrorMessage(error, fallbackMessage = 'Something went wrong in Plana. Try again.') {
  if (error instanceof StorageError) {
    return STORAGE_MESSAGES[error.operation];
  }
  return isRequestError(error) ? error.message : fallbackMessage;
}

/** Writes a handled error to the device's log, because users do not see its cause. The server logs failed requests. */
export function logError(error) {
  if (!isRequestError(error)) {
    console.warn(error);
  }
}
