import {useMemo, useSyncExternalStore} from 'react';
import {useAppDispatch} from 'data/hooks';
import type {StorageStatus} from './RowStorage';
import {getRowStorage} from './thunks';

export function useStorageStatus(): StorageStatus {
  const dispatch = useAppDispatch();
  const rowStorage = useMemo(() => dispatch(getRowStorage()), [dispatch]);
  return useSyncExternalStore(rowStorage.subscribe, rowStorage.getStatus);
}
