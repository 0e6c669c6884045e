import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FrameRecord} from 'domain/bag/schema';

/** Keyed by frame id. */
const initialState: Record<string, FrameRecord> = {};

export const bagSlice = createSlice({
  name: 'bag',
  initialState,
  reducers: {
    frameRecordsSaved(state, {payload: records}: PayloadAction<FrameRecord[]>) {
      for (const record of records) {
        state[record.frame.id] = record;
      }
    },
  },
});

export const {frameRecordsSaved} = bagSlice.actions;
