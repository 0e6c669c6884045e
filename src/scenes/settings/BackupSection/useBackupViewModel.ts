import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useShowToast} from 'components/Toast';
import {selectBackupState, type BackupProblem} from 'data/backup/backupSlice';
import {checkBackupStore} from 'data/backup/backupStoreQueries';
import {exportBackup} from 'data/backup/exportBackup';
import {runBackup} from 'data/backup/runBackup';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {translate} from 'i18n';
import {usePickAndImport} from 'scenes/import/useOpenImport';
import {useAppNavigation} from 'scenes/navigation/routes';
import {formatBackupTime} from 'scenes/restore/formatBackup';
import type {BackupStore} from 'services/BackupStore';
import {useServices} from 'services/ServicesContext';

const EXPORT_MESSAGE_KEYS = {
  empty: 'backup.empty',
  diskFull: 'backup.problems.diskFull',
  failed: 'backup.export.failed',
} as const;

interface BackupViewModel {
  provider: BackupStore['provider'];
  hasBackup: boolean;
  statusText: string;
  problem: BackupProblem | null;
  isBackingUp: boolean;
  isExporting: boolean;
  backUpNow: () => Promise<void>;
  exportFile: () => Promise<void>;
  importFile: () => void;
  openRestore: () => void;
}

function formatStatus(isRunning: boolean, lastBackupAt: string | null): string {
  if (isRunning) {
    return translate('backup.status.running');
  }
  return lastBackupAt === null
    ? translate('backup.status.never')
    : formatBackupTime(Date.parse(lastBackupAt), Date.now());
}

export function useBackupViewModel(): BackupViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const importFile = usePickAndImport();
  const {provider} = useServices().backupStore;
  const {isRunning, problem} = useAppSelector(selectBackupState);
  const lastBackupAt = useAppSelector(state => state.settings.lastBackupAt);
  const [isExporting, setIsExporting] = useState(false);

  useFocusEffect(
    useCallback(() => void dispatch(checkBackupStore()), [dispatch]),
  );

  async function backUpNow(): Promise<void> {
    const result = await dispatch(runBackup());
    if (result === 'saved' || result === 'empty') {
      showToast({message: translate(`backup.${result}`)});
    } else if (result !== 'running' && result !== 'overQuota') {
      showToast({message: translate('backup.notSaved')});
    }
  }

  async function exportFile(): Promise<void> {
    setIsExporting(true);
    const result = await dispatch(
      exportBackup(translate('backup.export.shareTitle')),
    );
    setIsExporting(false);
    if (result !== 'shared') {
      showToast({message: translate(EXPORT_MESSAGE_KEYS[result])});
    }
  }

  return {
    provider,
    hasBackup: lastBackupAt !== null,
    statusText: formatStatus(isRunning, lastBackupAt),
    problem,
    isBackingUp: isRunning,
    isExporting,
    backUpNow,
    exportFile,
    importFile,
    openRestore: () => navigation.navigate('Restore'),
  };
}
