/** The device's storage rejected an operation. */
export class StorageError extends Error {
  /** @param {'read' | 'write'} operation */
  constructor(operation, cause) {
    super(`The storage ${operation} failed: ${cause?.message}`, {cause});
    this.name = 'StorageError';
    this.operation = operation;
  }
}

export function throwReadError(cause) {
  throw new StorageError('read', cause);
}

export function throwWriteError(cause) {
  throw new StorageError('write', cause);
}
