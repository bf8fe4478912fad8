import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Linking } from 'react-native';
import { createIncomingUrlSource } from '../../../src/utils/platform/phone/incomingUrls';

const SCENE_URL = 'content://downloads/document/31';

const getInitialURL = jest.mocked(Linking.getInitialURL);

function emitUrlEvent(url: string) {
  DeviceEventEmitter.emit('url', { url });
}

function recordUrls(source = createIncomingUrlSource()) {
  const urls: string[] = [];
  const unsubscribe = source.subscribeToUrls(url => urls.push(url));
  return { urls, unsubscribe };
}

beforeEach(() => {
  getInitialURL.mockResolvedValue(null);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((eventType, listener) =>
      DeviceEventEmitter.addListener(eventType, listener),
    );
});

test('reports nothing on a launch without a URL', async () => {
  const { urls } = recordUrls();
  await flushPromises();

  expect(urls).toEqual([]);
});

test('reports the initial URL on a cold start', async () => {
  getInitialURL.mockResolvedValue(SCENE_URL);

  const { urls } = recordUrls();
  await flushPromises();

  expect(urls).toEqual([SCENE_URL]);
});

test('reports a URL again each time the user opens it', () => {
  const { urls } = recordUrls();

  emitUrlEvent(SCENE_URL);
  emitUrlEvent(SCENE_URL);

  expect(urls).toEqual([SCENE_URL, SCENE_URL]);
});

test('reports a URL once when it is both an event and the initial URL', async () => {
  getInitialURL.mockResolvedValue(SCENE_URL);

  const { urls } = recordUrls();
  emitUrlEvent(SCENE_URL);
  await flushPromises();

  expect(urls).toEqual([SCENE_URL]);
});

test('does not repeat the initial URL on resubscription', async () => {
  getInitialURL.mockResolvedValue(SCENE_URL);
  const source = createIncomingUrlSource();
  recordUrls(source);
  await flushPromises();

  const { urls } = recordUrls(source);
  await flushPromises();

  expect(urls).toEqual([]);
});

test('passes a pending initial URL to the next subscriber', async () => {
  getInitialURL.mockResolvedValue(SCENE_URL);
  const source = createIncomingUrlSource();

  const first = recordUrls(source);
  first.unsubscribe();
  const second = recordUrls(source);
  await flushPromises();

  expect(first.urls).toEqual([]);
  expect(second.urls).toEqual([SCENE_URL]);
});

test('reports the same initial URL to a new React root', async () => {
  getInitialURL.mockResolvedValue(SCENE_URL);
  recordUrls();
  await flushPromises();

  const newRoot = recordUrls();
  await flushPromises();

  expect(newRoot.urls).toEqual([SCENE_URL]);
});

test('reports an event only to the newest React root', () => {
  const previousRoot = recordUrls();
  const newRoot = recordUrls();

  emitUrlEvent(SCENE_URL);

  expect(previousRoot.urls).toEqual([]);
  expect(newRoot.urls).toEqual([SCENE_URL]);
});

test('keeps the new root subscribed when the previous root unsubscribes late', () => {
  const previousRoot = recordUrls();
  const newRoot = recordUrls();

  previousRoot.unsubscribe();
  emitUrlEvent(SCENE_URL);

  expect(newRoot.urls).toEqual([SCENE_URL]);
});

test('reports nothing after unsubscribing', () => {
  const { urls, unsubscribe } = recordUrls();

  unsubscribe();
  emitUrlEvent(SCENE_URL);

  expect(urls).toEqual([]);
});

test('still reports events when getInitialURL rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getInitialURL.mockRejectedValue(new Error('Could not get the initial URL'));
  const { urls } = recordUrls();
  await flushPromises();

  emitUrlEvent(SCENE_URL);

  expect(urls).toEqual([SCENE_URL]);
});
