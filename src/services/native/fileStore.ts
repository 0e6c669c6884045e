import RNFS from 'react-native-fs';
import {NativeFiles} from '../../../modules/specs/NativeFiles';
import type {FileStore} from '../FileStore';
import {convertNativeErrors} from './nativeErrors';

export const fileStore: FileStore = {
  cacheDirectory: RNFS.CachesDirectoryPath,
  documentDirectory: RNFS.DocumentDirectoryPath,

  writeText: (path, text) =>
    convertNativeErrors(NativeFiles.writeText(path, text, false)),

  appendText: (path, text) =>
    convertNativeErrors(NativeFiles.writeText(path, text, true)),

  createDirectory: path => convertNativeErrors(RNFS.mkdir(path)),

  listFileNames: async path =>
    (await RNFS.exists(path)) ? RNFS.readdir(path) : [],

  async deletePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },

  pickDocument: () => convertNativeErrors(NativeFiles.pickDocument()),

  readDocument: (url, maxSizeBytes) =>
    convertNativeErrors(NativeFiles.readDocument(url, maxSizeBytes)),
};
