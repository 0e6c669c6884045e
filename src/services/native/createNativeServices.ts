import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {serverHost} from '../../../app.json';
import {createHttpShareApi} from '../http/createHttpShareApi';
import type {Services} from '../Services';
import {audioRecorder} from './audioRecorder';
import {backupStore} from './backupStore';
import {billing} from './billing';
import {createNetworkStatus} from './createNetworkStatus';
import {createSystemLinks} from './createSystemLinks';
import {DialogDatePicker, InlineDatePicker} from './DatePicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {mediaExporter} from './mediaExporter';
import {photoLibrary} from './photoLibrary';
import {shareSheet} from './shareSheet';

/** Debug builds use the server of `npm run dev`; the Android emulator reaches it at 10.0.2.2. */
function getServerUrl(): string {
  if (__DEV__) {
    return `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`;
  }
  return `https://${serverHost}`;
}

export function createNativeServices(): Services {
  const serverUrl = getServerUrl();
  return {
    audioRecorder,
    backupStore,
    billing,
    DatePicker: Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker,
    fileStore,
    haptics,
    keyValueStore: createAsyncStorage('chalkpoint'),
    mediaExporter,
    networkStatus: createNetworkStatus(),
    photoLibrary,
    shareApi: createHttpShareApi({apiUrl: serverUrl, linkUrl: serverUrl}),
    shareSheet,
    systemLinks: createSystemLinks(),
  };
}
