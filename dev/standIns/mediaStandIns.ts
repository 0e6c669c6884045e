import type {Services} from 'services/Services';
import {createAudioRecorder} from './audioRecorder';
import {BrowserFileSystem} from './browserFileSystem';
import {createFileStore} from './fileStore';
import {BrowserMediaExporter} from './mediaExporter';
import {createNetworkStatus} from './networkStatus';
import {createPhotoLibrary} from './photoLibrary';
import {createShareSheet} from './shareSheet';

type MediaServices = Pick<
  Services,
  | 'audioRecorder'
  | 'fileStore'
  | 'mediaExporter'
  | 'networkStatus'
  | 'photoLibrary'
  | 'shareSheet'
>;

export function createMediaStandIns(query: URLSearchParams): MediaServices {
  const fileSystem = new BrowserFileSystem(query.get('disk') === 'full');
  return {
    audioRecorder: createAudioRecorder(
      fileSystem,
      query.get('microphone') === 'denied',
    ),
    fileStore: createFileStore(fileSystem),
    mediaExporter: new BrowserMediaExporter(fileSystem, query.get('export')),
    networkStatus: createNetworkStatus(query.get('network') === 'offline'),
    photoLibrary: createPhotoLibrary(
      fileSystem,
      query.get('photos') === 'denied',
    ),
    shareSheet: createShareSheet(fileSystem),
  };
}
