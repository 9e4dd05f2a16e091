// The signed-in user's `cache/` and `local/` values, mirrored in the Redux store.
import {createSlice} from '@reduxjs/toolkit';
import {selectUserId, sessionOpened} from '../state/sessionSlice';
import {createUserStorage} from './userStorage';

export const STORAGE_LOCK = 'storage';

export const userValuesSlice = createSlice({
  name: 'userValues',
  initialState: {},
  reducers: {
    userValueStored(state, {payload: {key, value}}) {
      if (value === null) {
        delete state[key];
      } else {
        state[key] = value;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(sessionOpened, (_state, {payload}) => payload.values),
  selectors: {
    selectUserValues: (state) => state,
    selectUserValue: (state, key) => state[key],
  },
});

export const {selectUserValues, selectUserValue} = userValuesSlice.selectors;
export const {userValueStored} = userValuesSlice.actions;

/** Dispatches `action`, which reports a completed write, unless another user has signed in since the write began. */
export const applyStoredChange = (userId, action) => (dispatch, getState) => {
  if (selectUserId(getState()) === userId) {
    dispatch(action);
  }
};

/**
 * Applies a stored change in this instance of the app, and tells all others to read `keys` again. The message holds
 * no values, because it can arrive after its recipient has written later ones.
 */
export const publishStoredChange =
  (userId, keys, action) =>
  (dispatch, _getState, {services}) => {
    dispatch(applyStoredChange(userId, action));
    services.instanceChannel.publish({type: 'storageChanged', userId, keys});
  };

/** Stores `value` under `key`, or removes `key` if `value` is null. Rejects if the write fails. */
export const saveUserValue =
  (key, value) =>
  (dispatch, getState, {services}) => {
    const userId = selectUserId(getState());
    return services.instanceChannel.runExclusive(STORAGE_LOCK, async () => {
      const isUnchanged = JSON.stringify(selectUserValue(getState(), key) ?? null) === JSON.stringify(value);
      if (userId === null || isUnchanged) {
        return;
      }
      const userStorage = createUserStorage(services.storage, userId);
      await (value === null ? userStorage.removeKeys([key]) : userStorage.writeEntries([[key, value]]));
      dispatch(publishStoredChange(userId, [key], userValueStored({key, value})));
    });
  };
