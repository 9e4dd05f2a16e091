import {createSlice} from '@reduxjs/toolkit';
import {getToday} from '../domain/calendar/dates';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({isOnline: true, today: getToday()}),
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    dateChanged(state, {payload: today}) {
      state.today = today;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectToday: (state) => state.today,
  },
});

export const {connectivityChanged, dateChanged} = deviceSlice.actions;
export const {selectIsOnline, selectToday} = deviceSlice.selectors;
