import {createSlice} from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {status: 'restoring', userId: null, endReason: null},
  reducers: {
    /** The payload also has the user's stored `records` and `values`, which other slices read. */
    sessionOpened: (_state, {payload}) => ({status: 'signedIn', userId: payload.userId, endReason: null}),
    /** The payload is 'signed_out', the server's error code, or null if there was no session. */
    sessionClosed: (_state, {payload}) => ({status: 'signedOut', userId: null, endReason: payload}),
    sessionRestoreFailed: () => ({status: 'failed', userId: null, endReason: null}),
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSessionEndReason: (state) => state.endReason,
    selectUserId: (state) => state.userId,
  },
});

export const {sessionOpened, sessionClosed, sessionRestoreFailed} = sessionSlice.actions;
export const {selectSessionStatus, selectSessionEndReason, selectUserId} = sessionSlice.selectors;
