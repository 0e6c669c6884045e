import {settingsChanged} from 'data/settings/settingsSlice';
import type {AppStore} from 'data/store';
import {runBackup} from './runBackup';
import {hasContentChanged} from './selectors';

/** The time without a change after which a backup runs. */
export const BACKUP_DEBOUNCE_MS = 15_000;

/** Backs up after changes. `isBackupDue` is persisted, so a missed backup runs after the next launch. */
export class BackupScheduler {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: AppStore) {}

  /** Returns the function that stops the scheduler. */
  start(): () => void {
    let previousState = this.store.getState();
    const unsubscribe = this.store.subscribe(() => {
      const hasChanged = hasContentChanged(
        previousState,
        this.store.getState(),
      );
      previousState = this.store.getState();
      if (hasChanged) {
        this.scheduleBackup();
        if (!previousState.settings.isBackupDue) {
          this.store.dispatch(settingsChanged({isBackupDue: true}));
        }
      }
    });
    this.scheduleBackup();
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  scheduleBackup(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.runIfDue(), BACKUP_DEBOUNCE_MS);
  }

  async runIfDue(): Promise<void> {
    if (
      this.store.getState().settings.isBackupDue &&
      (await this.store.dispatch(runBackup())) === 'running'
    ) {
      this.scheduleBackup();
    }
  }
}
