import {createAppStore} from 'data/store';
import type {Services} from 'services/Services';
import {InMemoryKeyValueStore} from '../fakes/InMemoryKeyValueStore';

/** Creates the real store over only the services that a test uses. */
export function createTestStore(services: Partial<Services> = {}) {
  return createAppStore({
    keyValueStore: new InMemoryKeyValueStore(),
    ...services,
  } as Services);
}
