import type {Services} from 'services/Services';
import {BrowserFileSystem} from './browserFileSystem';
import {createFileStore} from './fileStore';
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
    fileStore: createFileStore(fileSystem),
    networkStatus: createNetworkStatus(query.get('network') === 'offline'),
    photoLibrary: createPhotoLibrary(
      fileSystem,
      query.get('photos') === 'denied',
    ),
    shareSheet: createShareSheet(fileSystem),
  } as MediaServices;
}
