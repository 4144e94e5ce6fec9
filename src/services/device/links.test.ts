import { createDeviceLinks } from './links';

const mockNative = { storedUrl: null, listeners: new Set() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.storedUrl,
  clearInitialURL: () => (mockNative.storedUrl = null),
  addEventListener(_type, listener) {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));

const TRIP_URL = 'milepenny://capture/trip';

function emitUrlEvent(url) {
  mockNative.listeners.forEach((listener) => listener({ url }));
}

function openUrl(url) {
  mockNative.storedUrl = url;
  emitUrlEvent(url);
}

function subscribe() {
  const urls = [];
  return { urls, unsubscribe: createDeviceLinks().subscribe((url) => urls.push(url)) };
}

beforeEach(() => {
  mockNative.storedUrl = null;
  mockNative.listeners.clear();
});

test('the launch URL goes to the first subscriber only', () => {
  openUrl(TRIP_URL);
  expect(subscribe().urls).toEqual([TRIP_URL]);
  expect(subscribe().urls).toEqual([]);
});

test('a URL that is opened twice is delivered twice', () => {
  const { urls } = subscribe();
  openUrl(TRIP_URL);
  openUrl(TRIP_URL);
  expect(urls).toEqual([TRIP_URL, TRIP_URL]);
});

test('a URL that is stored before subscribing and emitted after it is delivered once', () => {
  mockNative.storedUrl = TRIP_URL;
  const { urls } = subscribe();
  emitUrlEvent(TRIP_URL);
  expect(urls).toEqual([TRIP_URL]);
});

test('a URL that arrives after unsubscribing is retained for the next subscriber', () => {
  const { urls, unsubscribe } = subscribe();
  unsubscribe();
  openUrl(TRIP_URL);
  expect(urls).toEqual([]);
  expect(subscribe().urls).toEqual([TRIP_URL]);
});
