import {Platform} from 'react-native';
import {NativeBackup} from '../../../modules/specs/NativeBackup';
import type {BackupStore, BackupStoreStatus} from '../BackupStore';
import {convertNativeErrors} from './nativeErrors';

const ANDROID_AUTO_BACKUP_QUOTA_BYTES = 25 * 1024 * 1024;

function describeContainer(): Pick<
  BackupStore,
  'provider' | 'quotaBytes' | 'deviceName'
> {
  if (Platform.OS === 'android') {
    return {
      provider: 'android',
      quotaBytes: ANDROID_AUTO_BACKUP_QUOTA_BYTES,
      deviceName: Platform.constants.Model,
    };
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return {
    provider: 'icloud',
    quotaBytes: null,
    deviceName: isPad ? 'iPad' : 'iPhone',
  };
}

export const backupStore: BackupStore = {
  ...describeContainer(),
  getStatus: () =>
    convertNativeErrors(NativeBackup.getStatus() as Promise<BackupStoreStatus>),
  listFiles: () => convertNativeErrors(NativeBackup.listFiles()),
  saveFile: (sourcePath, fileName) =>
    convertNativeErrors(NativeBackup.saveFile(sourcePath, fileName)),
  readFile: fileName => convertNativeErrors(NativeBackup.readFile(fileName)),
  deleteFile: fileName =>
    convertNativeErrors(NativeBackup.deleteFile(fileName)),
};
