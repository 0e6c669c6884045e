import {createHttpShareApi} from 'services/http/createHttpShareApi';
import {createRallyPlay} from '../../../factories/plays';

const EVENT = {
  name: 'app_opened',
  ts: '2027-01-04T09:00:00.000Z',
  appVersion: '1.0.0',
} as const;

function createApi(respond: (request: Request) => Promise<Response>) {
  const requests: Request[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(input => {
    requests.push(input as Request);
    return respond(input as Request);
  });
  const api = createHttpShareApi({
    apiUrl: 'https://api.example',
    linkUrl: 'https://link.example',
  });
  return {api, requests};
}

function createApiWithResponse(status: number, body: object) {
  return createApi(() => Promise.resolve(Response.json(body, {status})));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('createShare posts the play and resolves with the share id', async () => {
  const play = createRallyPlay();
  const {api, requests} = createApiWithResponse(201, {shareId: 'AbCdE12345'});

  expect(await api.createShare(play, 'Ana')).toBe('AbCdE12345');
  expect(requests[0].url).toBe('https://api.example/shares');
  expect(await requests[0].json()).toEqual({
    formatVersion: 1,
    playJson: play,
    shareName: 'Ana',
  });
});

test('createShare does not disclose the id of an earlier share', async () => {
  const {api, requests} = createApiWithResponse(201, {shareId: 'AbCdE12345'});

  await api.createShare(createRallyPlay({shareId: 'Earlier123'}), null);

  expect(await requests[0].text()).not.toContain('Earlier123');
});

test.each([422, 429, 500, 503])(
  'createShare rejects with unavailable for status %i',
  async status => {
    const {api} = createApiWithResponse(status, {detail: 'Refused.'});

    await expect(
      api.createShare(createRallyPlay(), null),
    ).rejects.toMatchObject({code: 'unavailable'});
  },
);

test('createShare rejects the HTML page of a captive portal', async () => {
  const {api} = createApi(() => Promise.resolve(new Response('<html>')));

  await expect(api.createShare(createRallyPlay(), null)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a request without a response is aborted after 10 s', async () => {
  jest.useFakeTimers();
  const {api, requests} = createApi(
    ({signal}) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
  const result = api.getShare('AbCdE12345').catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(requests[0].signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(await result).toMatchObject({code: 'unavailable'});
});

test('getShare resolves with the share', async () => {
  const share = {formatVersion: 1, playJson: createRallyPlay()};
  const {api} = createApiWithResponse(200, share);

  expect(await api.getShare('AbCdE12345')).toEqual(share);
});

test('getShare rejects with notFound for status 404', async () => {
  const {api} = createApiWithResponse(404, {detail: 'No share.'});

  await expect(api.getShare('AbCdE12345')).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('getShare keeps the share id inside one path segment', async () => {
  const {api, requests} = createApiWithResponse(200, {});

  await api.getShare('../health?');

  expect(requests[0].url).toBe('https://api.example/shares/..%2Fhealth%3F');
});

test('getShareUrl uses linkUrl', () => {
  const {api} = createApiWithResponse(200, {});

  expect(api.getShareUrl('AbCdE12345')).toBe(
    'https://link.example/p/AbCdE12345',
  );
});

test('sendEvent posts only the event', async () => {
  const {api, requests} = createApi(() =>
    Promise.resolve(new Response(null, {status: 204})),
  );

  await api.sendEvent(EVENT);

  expect(await requests[0].json()).toEqual(EVENT);
});
