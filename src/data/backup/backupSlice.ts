import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type BackupProblem =
  'signedOut' | 'full' | 'overQuota' | 'diskFull' | 'failed';

interface BackupState {
  isRunning: boolean;
  problem: BackupProblem | null;
}

const initialState: BackupState = {isRunning: false, problem: null};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    backupStarted(state) {
      state.isRunning = true;
    },
    backupFinished(state, {payload}: PayloadAction<BackupProblem | null>) {
      state.isRunning = false;
      state.problem = payload;
    },
    /** A working store does not clear a failed write; only a successful backup does. */
    backupStoreChecked(state, {payload}: PayloadAction<BackupProblem | null>) {
      const hasWriteFailed =
        state.problem === 'diskFull' || state.problem === 'failed';
      if (payload !== null || !hasWriteFailed) {
        state.problem = payload;
      }
    },
  },
  selectors: {selectBackupState: backup => backup},
});

export const {backupStarted, backupFinished, backupStoreChecked} =
  backupSlice.actions;
export const {selectBackupState} = backupSlice.selectors;
