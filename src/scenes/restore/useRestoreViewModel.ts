import {useEffect, useState} from 'react';
import {selectBackupState} from 'data/backup/backupSlice';
import {
  checkBackupStore,
  listGenerations,
} from 'data/backup/backupStoreQueries';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {Generation} from 'domain/backup/generations';
import {translate} from 'i18n';
import {useOpenImport} from 'scenes/import/useOpenImport';
import {formatDeviceName} from './formatBackup';

/** The backups of one installation, newest first. */
interface DeviceSection {
  installationId: string;
  title: string;
  generations: Generation[];
}

interface RestoreViewModel {
  status: 'loading' | 'loaded' | 'failed' | 'signedOut';
  sections: DeviceSection[];
  retry: () => void;
  restore: (generation: Generation) => void;
}

function groupByInstallation(
  generations: Generation[],
  ownInstallationId: string | null,
): DeviceSection[] {
  const sections = new Map<string, DeviceSection>();
  for (const generation of generations) {
    const {installationId} = generation;
    const section = sections.get(installationId) ?? {
      installationId,
      title:
        installationId === ownInstallationId
          ? translate('backup.restore.thisDevice')
          : formatDeviceName(generation),
      generations: [],
    };
    section.generations.push(generation);
    sections.set(installationId, section);
  }
  return [...sections.values()];
}

export function useRestoreViewModel(): RestoreViewModel {
  const dispatch = useAppDispatch();
  const openImport = useOpenImport();
  const installationId = useAppSelector(state => state.settings.installationId);
  const {isRunning, problem} = useAppSelector(selectBackupState);
  const [attemptCount, setAttemptCount] = useState(0);
  const [listing, setListing] = useState<Generation[] | 'loading' | 'failed'>(
    'loading',
  );

  // A backup adds and deletes files, so the list is read again when one starts or ends.
  useEffect(() => {
    dispatch(listGenerations()).then(setListing, async () => {
      await dispatch(checkBackupStore());
      setListing('failed');
    });
  }, [dispatch, isRunning, attemptCount]);

  const status = Array.isArray(listing) ? 'loaded' : listing;
  return {
    status: status === 'failed' && problem === 'signedOut' ? problem : status,
    sections: Array.isArray(listing)
      ? groupByInstallation(listing, installationId)
      : [],
    retry() {
      setListing('loading');
      setAttemptCount(attemptCount + 1);
    },
    restore: generation => openImport({kind: 'generation', generation}),
  };
}
