import {browserStorage} from '../standIns/keyValueStore';
import {createSampleBag} from './bag';
import {createStorageRows} from './createStorageRows';
import {createSamplePlays} from './plays';

/** Fills an empty store from `?sample`, `?pro` and `?theme=dark`. */
export async function seedStorage(query: URLSearchParams): Promise<void> {
  if ((await browserStorage.getAllKeys()).length > 0) {
    return;
  }
  const darkMode = query.get('theme') === 'dark';
  const hasSamples = query.has('sample');
  await browserStorage.setMany(
    createStorageRows({
      plays: hasSamples ? createSamplePlays() : [],
      frames: hasSamples ? createSampleBag() : [],
      settings: {darkMode, isPro: darkMode || query.has('pro')},
    }),
  );
}
