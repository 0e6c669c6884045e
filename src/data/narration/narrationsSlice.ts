import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Play} from 'domain/play/types';
import {playPurged} from 'data/plays/playsSlice';
import type {Narration} from './narrationSchema';

/** Keyed by play id. */
const initialState: Record<string, Narration> = {};

export const narrationsSlice = createSlice({
  name: 'narrations',
  initialState,
  reducers: {
    narrationSaved(state, {payload: narration}: PayloadAction<Narration>) {
      state[narration.playId] = narration;
    },
  },
  extraReducers: builder =>
    builder.addCase(playPurged, (state, {payload: playId}) => {
      delete state[playId];
    }),
  selectors: {
    selectNarration: (narrations, playId: string): Narration | undefined =>
      narrations[playId],
  },
});

export const {narrationSaved} = narrationsSlice.actions;
export const {selectNarration} = narrationsSlice.selectors;

export function isNarrationStale(narration: Narration, play: Play): boolean {
  return narration.playUpdatedAt !== play.updatedAt;
}
