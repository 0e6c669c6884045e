import {setImmediate as flushPromises} from 'node:timers/promises';
import {createSystemLinks} from 'services/native/createSystemLinks';

const mockLinking = {
  initialUrl: null as string | null,
  emitUrl: (_url: string) => {},
};

jest.mock('react-native', () => ({
  Linking: {
    getInitialURL: () => Promise.resolve(mockLinking.initialUrl),
    addEventListener(_type: string, handler: (event: {url: string}) => void) {
      mockLinking.emitUrl = url => handler({url});
    },
  },
}));

function launchApp(initialUrl: string | null) {
  mockLinking.initialUrl = initialUrl;
  const systemLinks = createSystemLinks();
  const receivedUrls: string[] = [];
  const subscribe = () => systemLinks.subscribe(url => receivedUrls.push(url));
  return {receivedUrls, subscribe};
}

test('URLs that arrive before the subscription are delivered in order', async () => {
  const {receivedUrls, subscribe} = launchApp('content://launch');
  await flushPromises();
  mockLinking.emitUrl('content://second');
  subscribe();
  expect(receivedUrls).toEqual(['content://launch', 'content://second']);
});

test('the launch URL is not delivered again to a later subscription', async () => {
  const {receivedUrls, subscribe} = launchApp('content://launch');
  const unsubscribe = subscribe();
  await flushPromises();
  unsubscribe();
  subscribe();
  expect(receivedUrls).toEqual(['content://launch']);
});

test('a URL that is both an event and the launch URL is delivered once', async () => {
  const {receivedUrls, subscribe} = launchApp('content://launch');
  subscribe();
  mockLinking.emitUrl('content://launch');
  await flushPromises();
  expect(receivedUrls).toEqual(['content://launch']);
});

test('a file that is opened twice is delivered twice', () => {
  const {receivedUrls, subscribe} = launchApp(null);
  subscribe();
  mockLinking.emitUrl('content://file');
  mockLinking.emitUrl('content://file');
  expect(receivedUrls).toEqual(['content://file', 'content://file']);
});

test('a URL that arrives between two subscriptions waits for the second', () => {
  const {receivedUrls, subscribe} = launchApp(null);
  subscribe()();
  mockLinking.emitUrl('content://file');
  expect(receivedUrls).toEqual([]);
  subscribe();
  expect(receivedUrls).toEqual(['content://file']);
});
