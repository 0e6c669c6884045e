import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppStore} from 'data/hooks';
import {BackupScheduler} from './BackupScheduler';
import {checkBackupStore} from './backupStoreQueries';

/** Backs up after changes, and at once when the app goes to the background, where timers stop. */
export function useAutomaticBackup(): void {
  const store = useAppStore();
  useEffect(() => {
    const scheduler = new BackupScheduler(store);
    const stopScheduler = scheduler.start();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        void scheduler.runIfDue();
      } else if (state === 'active') {
        // The user may have signed in or freed space meanwhile.
        void store.dispatch(checkBackupStore());
        scheduler.scheduleBackup();
      }
    });
    return () => {
      stopScheduler();
      subscription.remove();
    };
  }, [store]);
}
