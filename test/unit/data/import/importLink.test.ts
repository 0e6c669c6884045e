import {fetchLinkedPlay, importLinkedPlay} from 'data/import/importLink';
import {FORMAT_VERSION} from 'domain/formatVersion';
import {ServiceError} from 'services/ServiceError';
import {COPY_TITLE_SUFFIX, createDevice} from '../../../factories/device';
import {createRallyPlay} from '../../../factories/plays';

const PLAY = createRallyPlay({id: 'play', title: 'Local'});
const NEWER = {...PLAY, title: 'Newer', updatedAt: '2090-01-01T00:00:00.000Z'};

describe('fetchLinkedPlay', () => {
  test('resolves with the play and the name it was shared under', async () => {
    const {store, shareApi} = await createDevice();
    const shareId = await shareApi.createShare(PLAY, 'Club juniors');
    expect(await store.dispatch(fetchLinkedPlay(shareId))).toEqual({
      play: PLAY,
      shareName: 'Club juniors',
    });
  });

  test.each([
    ['notFound', 'linkNotFound'],
    ['unavailable', 'linkUnreachable'],
  ] as const)('reports the error %s as %s', async (code, reason) => {
    const {store, shareApi} = await createDevice();
    shareApi.getShare = () => Promise.reject(new ServiceError(code, code));
    await expect(store.dispatch(fetchLinkedPlay('id'))).rejects.toMatchObject({
      reason,
    });
  });

  test.each([
    ['newerVersion', {formatVersion: FORMAT_VERSION + 1, playJson: PLAY}],
    ['unreadableLink', {formatVersion: FORMAT_VERSION, playJson: {id: 'x'}}],
  ])('refuses a share as %s', async (reason, share) => {
    const {store, shareApi} = await createDevice();
    shareApi.getShare = () => Promise.resolve(share);
    await expect(store.dispatch(fetchLinkedPlay('id'))).rejects.toMatchObject({
      reason,
    });
  });
});

describe('importLinkedPlay', () => {
  test('stores a new play', async () => {
    const {store, getStoredPlays} = await createDevice();
    await store.dispatch(importLinkedPlay(PLAY, COPY_TITLE_SUFFIX));
    expect(getStoredPlays()).toEqual([PLAY]);
  });

  test('resolves with the local play when the content is the same', async () => {
    const {store, getStoredPlays} = await createDevice({plays: [PLAY]});
    const linkedPlay = {...PLAY, updatedAt: NEWER.updatedAt};
    expect(
      await store.dispatch(importLinkedPlay(linkedPlay, COPY_TITLE_SUFFIX)),
    ).toBe(PLAY.id);
    expect(getStoredPlays()).toEqual([PLAY]);
  });

  test('adds a copy instead of replacing a local play', async () => {
    const {store, getStoredPlays} = await createDevice({plays: [PLAY]});
    const id = await store.dispatch(importLinkedPlay(NEWER, COPY_TITLE_SUFFIX));
    expect(new Set(getStoredPlays())).toEqual(
      new Set([PLAY, {...NEWER, id, title: 'Newer (imported)'}]),
    );
  });

  test('resolves with the same copy the second time', async () => {
    const {store} = await createDevice({plays: [PLAY]});
    const importLink = importLinkedPlay(NEWER, COPY_TITLE_SUFFIX);
    const firstId = await store.dispatch(importLink);
    expect(await store.dispatch(importLink)).toBe(firstId);
  });
});
