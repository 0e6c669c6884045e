import {combineSlices} from '@reduxjs/toolkit';
import {backupSlice} from './backup/backupSlice';
import {bagSlice} from './bag/bagSlice';
import {billingSlice} from './billing/billingSlice';
import {narrationsSlice} from './narration/narrationsSlice';
import {playsSlice} from './plays/playsSlice';
import {settingsSlice} from './settings/settingsSlice';

export const rootReducer = combineSlices(
  playsSlice,
  bagSlice,
  narrationsSlice,
  settingsSlice,
  billingSlice,
  backupSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
