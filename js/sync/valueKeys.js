// The user values that sync maintains.
export const ACCOUNT_KEY = 'cache/account';
export const CATALOG_KEY = 'cache/catalog';
/** `{cursor, epoch, isComplete}`. `isComplete` is true once the device has downloaded the whole log. */
export const PULL_STATE_KEY = 'cache/pullState';
/** The entries whose unsynced edit was replaced by a later version, until the user dismisses the notice. */
export const REPLACED_EDITS_KEY = 'cache/replacedEdits';
