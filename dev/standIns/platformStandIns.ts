import type {Services} from 'services/Services';
import {createBackupStore} from './backupStore';
import {createBilling} from './billing';
import {createSystemLinks} from './systemLinks';

type PlatformServices = Pick<
  Services,
  'backupStore' | 'billing' | 'systemLinks'
>;

export function createPlatformStandIns(
  query: URLSearchParams,
): PlatformServices {
  return {
    backupStore: createBackupStore(query),
    billing: createBilling(query),
    systemLinks: createSystemLinks(query),
  };
}
