// Stands in for the native half of each library, with the library's own mock where it ships one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => require('./hardware').fileSystem);
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => require('./hardware').gps);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera' }));
jest.mock('react-native-image-picker', () => require('./hardware').camera);
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('rollbar-react-native', () => ({}));
jest.mock('react-native-keychain', () => {
  let kept = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => kept,
    setGenericPassword: async (username, password) => (kept = { username, password }),
    resetGenericPassword: async () => (kept = false),
  };
});

// The cache's day-long timers would keep Jest from exiting.
const { setTimeout } = globalThis;
globalThis.setTimeout = (...timer) => setTimeout(...timer).unref();
// The preset's mock of it remembers each of React's many calls.
performance.now = Date.now;
globalThis.fetch = require('./hardware').radio.fetch;
// A phone's socket lets an error pass when nothing listens for it, where this one would throw.
globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

// Hermes has no more of Intl than this.
const ON_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) if (!ON_HERMES.includes(name)) delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;
