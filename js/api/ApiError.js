/** A failed request. `status` is 0 if no response arrived. `message` is written for users. */
export class ApiError extends Error {
  /** @param {{status: number} & import('./types').Schemas['ErrorBody']} details */
  constructor({status, code, message, field}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** Returns text for users. An error without a status comes from the device, and its message is technical. */
export function getErrorMessage(error, deviceMessage = 'Couldn’t save on this device. Free up space and try again.') {
  return error.status === undefined ? deviceMessage : error.message;
}
