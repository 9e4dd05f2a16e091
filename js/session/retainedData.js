// The data that a device keeps through a forced sign-out, because the server may have restored a backup without it.
import {createUserStorage} from '../storage/userStorage';
import {markAllRecordsPending} from '../sync/recordStorage';
import {ACCOUNT_KEY} from '../sync/valueKeys';

/** How a restored server refuses a session. The code is `invalid_token` if it also has a new secret key. */
export const RESTORE_CODES = ['server_restored', 'invalid_token'];

const getOwnerKey = (email) => `retainedUserIds/${email}`;

export const retainUserData =
  (userId) =>
  async (dispatch, _getState, {services: {storage}}) => {
    await dispatch(markAllRecordsPending(userId, {isServerRestored: true}));
    const [account] = await createUserStorage(storage, userId).readValues([ACCOUNT_KEY]);
    if (account?.fellowship) {
      await storage.setItem(getOwnerKey(account.user.email), userId);
    }
  };

/**
 * Moves the data that was retained for the verified address of `user` under their id. The ids differ when the backup
 * lacked the account and its owner has registered again.
 */
export async function claimRetainedData(storage, user) {
  const previousUserId = await storage.getItem(getOwnerKey(user.email));
  if (previousUserId !== null && previousUserId !== user.id) {
    const previousStorage = createUserStorage(storage, previousUserId);
    await createUserStorage(storage, user.id).writeEntries(await previousStorage.readAllEntries());
    await previousStorage.removeAllKeys();
  }
  await storage.removeItem(getOwnerKey(user.email));
}
