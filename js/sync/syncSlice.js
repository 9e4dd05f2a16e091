import {createSlice} from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {failureMessage: null, lastSyncedAt: null},
  reducers: {
    syncSucceeded: (_state, {payload: lastSyncedAt}) => ({failureMessage: null, lastSyncedAt}),
    syncFailed: (state, {payload: failureMessage}) => ({...state, failureMessage}),
  },
  selectors: {selectSyncProgress: (state) => state},
});

export const {syncSucceeded, syncFailed} = syncSlice.actions;
export const {selectSyncProgress} = syncSlice.selectors;
