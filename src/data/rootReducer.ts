import {combineSlices} from '@reduxjs/toolkit';
import {bagSlice} from './bag/bagSlice';
import {narrationsSlice} from './narration/narrationsSlice';
import {playsSlice} from './plays/playsSlice';
import {settingsSlice} from './settings/settingsSlice';

export const rootReducer = combineSlices(
  playsSlice,
  bagSlice,
  narrationsSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
