import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {hasWriteError: false, unreadableCount: 0},
  reducers: {
    writeErrorChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasWriteError = payload;
    },
    draftFoundUnreadable(state) {
      state.unreadableCount++;
    },
  },
});

export const {writeErrorChanged, draftFoundUnreadable} =
  storageStatusSlice.actions;
