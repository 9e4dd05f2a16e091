import {createSlice} from '@reduxjs/toolkit';

/**
 * Each response of GET /sync/status creates a new ServerStatus.
 *
 * @typedef {object} ServerStatus
 * @property {string} preferencesVersion
 * @property {string} unreadVersion
 * @property {boolean} isDeliveryDue
 * @property {number} clockOffsetMs How far the device's clock is ahead of the server's, or 0 if they agree.
 */

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {progress: {failureMessage: null, lastSyncedAt: null}, serverStatus: null},
  reducers: {
    syncSucceeded(state, {payload: lastSyncedAt}) {
      state.progress = {failureMessage: null, lastSyncedAt};
    },
    syncFailed(state, {payload: failureMessage}) {
      state.progress.failureMessage = failureMessage;
    },
    syncFailureCleared(state) {
      state.progress.failureMessage = null;
    },
    serverStatusReceived(state, {payload: serverStatus}) {
      state.serverStatus = serverStatus;
    },
  },
  selectors: {
    selectSyncProgress: (state) => state.progress,
    /** @returns {?ServerStatus} */
    selectServerStatus: (state) => state.serverStatus,
    selectClockOffsetMs: (state) => state.serverStatus?.clockOffsetMs ?? 0,
  },
});

export const {serverStatusReceived, syncSucceeded, syncFailed, syncFailureCleared} = syncSlice.actions;
export const {selectClockOffsetMs, selectServerStatus, selectSyncProgress} = syncSlice.selectors;
