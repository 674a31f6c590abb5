/* global jest, beforeEach */
require('react-native-gesture-handler/jestSetup');

// Each native module gets the mock that its own library ships, where there is one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const calendars = () => [{ uses24hourClock: true }];
  return { getCalendars: calendars, useCalendars: calendars };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `zagaye://${path.replace(/^\//, '')}`,
  getLinkingURL: jest.fn(() => null),
  openSettings: jest.fn(async () => {}),
  clearInitialURL: () => require('expo-linking').getLinkingURL.mockReturnValue(null),
}));
jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  }),
}));
// A test of recording or contacts mocks these with the behaviour that it needs.
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => ({}),
}));
jest.mock('expo-contacts', () => ({}));
// FlashList draws only what it has measured, and nothing has a size here.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('react-native').FlatList,
}));

// The preset's mocks discard their listeners. These register them where system.ts can emit.
const { AppState, DeviceEventEmitter, Linking } = require('react-native');
for (const emitter of [AppState, Linking]) {
  emitter.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
}

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

beforeEach(async () => {
  jest.clearAllTimers();
  // Stores from earlier tests are still subscribed to AppState.
  DeviceEventEmitter.removeAllListeners('change');
  mockKeychain.clear();
  await require('@react-native-async-storage/async-storage').clear();
});
