import type {FileStore} from 'services/FileStore';
import type {Services} from 'services/Services';

type PlatformServices = Pick<
  Services,
  'backupStore' | 'billing' | 'systemLinks'
>;

export function createPlatformStandIns(
  _query: URLSearchParams,
  _fileStore: FileStore,
): PlatformServices {
  return {} as PlatformServices;
}
