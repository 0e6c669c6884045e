import type {Services} from 'services/Services';

type MediaServices = Pick<
  Services,
  | 'audioRecorder'
  | 'fileStore'
  | 'mediaExporter'
  | 'networkStatus'
  | 'photoLibrary'
  | 'shareSheet'
>;

export function createMediaStandIns(_query: URLSearchParams): MediaServices {
  return {} as MediaServices;
}
