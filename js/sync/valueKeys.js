// The user values that sync maintains.
export const ACCOUNT_KEY = 'cache/account';
export const CATALOG_KEY = 'cache/catalog';
/** `{cursor, format, epoch, isComplete}`. `isComplete` is true once the device has downloaded the whole log. */
export const PULL_STATE_KEY = 'cache/pullState';
