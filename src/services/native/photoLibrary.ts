import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import type {PhotoLibrary} from '../PhotoLibrary';
import {ServiceError} from '../ServiceError';
import {getFileUrl} from './getFileUrl';
import {convertNativeErrors} from './nativeErrors';

/** From this API level an app adds to the gallery without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function requireStoragePermission(): Promise<void> {
  const status = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  if (status !== 'granted') {
    throw new ServiceError(
      'permissionDenied',
      `WRITE_EXTERNAL_STORAGE is ${status}.`,
    );
  }
}

export const photoLibrary: PhotoLibrary = {
  async saveFile(path, format) {
    if (
      Platform.OS === 'android' &&
      Platform.Version < SCOPED_STORAGE_API_LEVEL
    ) {
      await requireStoragePermission();
    }
    const type = format === 'mp4' ? 'video' : 'photo';
    await convertNativeErrors(CameraRoll.saveAsset(getFileUrl(path), {type}));
  },
};
