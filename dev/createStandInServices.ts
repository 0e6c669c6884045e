import {createHttpShareApi} from 'services/http/createHttpShareApi';
import type {Services} from 'services/Services';
import {DatePicker} from './standIns/DatePicker';
import {createHaptics} from './standIns/haptics';
import {createKeyValueStore} from './standIns/keyValueStore';
import {createMediaStandIns} from './standIns/mediaStandIns';
import {createPlatformStandIns} from './standIns/platformStandIns';
import {createFakeShareApi, SHARE_API_BEHAVIORS} from './standIns/shareApi';

/** `query` selects each stand-in's behavior; docs/development.md lists the parameters. */
export function createStandInServices(query: URLSearchParams): Services {
  const shareBehavior = SHARE_API_BEHAVIORS.find(
    name => name === query.get('share'),
  );
  return {
    ...createMediaStandIns(query),
    ...createPlatformStandIns(query),
    DatePicker,
    haptics: createHaptics(),
    keyValueStore: createKeyValueStore(),
    shareApi: shareBehavior
      ? createFakeShareApi(shareBehavior)
      : createHttpShareApi({apiUrl: location.origin, linkUrl: location.origin}),
  };
}
