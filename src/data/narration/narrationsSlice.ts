import {createSlice} from '@reduxjs/toolkit';
import {playPurged} from 'data/plays/playsSlice';
import type {Narration} from './narrationSchema';

/** Keyed by play id. */
const initialState: Record<string, Narration> = {};

export const narrationsSlice = createSlice({
  name: 'narrations',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(playPurged, (state, {payload: playId}) => {
      delete state[playId];
    }),
});
