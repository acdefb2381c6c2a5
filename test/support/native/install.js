/** Puts a stand-in behind each native module. The app's own phone code runs as written. */
require('react-native-gesture-handler/jestSetup');

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: require('./sqlite'),
}));
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
for (const [file, module] of Object.entries(require('./notifications').modules)) {
  jest.doMock(`../../../node_modules/expo-notifications/build/${file}`, () => module);
}
// It registers for push, which the app has none of, and takes Jest for Expo Go.
jest.mock(
  '../../../node_modules/expo-notifications/build/DevicePushTokenAutoRegistration.fx',
  () => ({}),
);
const { Platform } = require('react-native');
if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { get: () => 35 });
jest.mock('../../../node_modules/expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  __esModule: true,
  default: { startActivity: jest.fn(async () => ({ resultCode: 0 })) },
}));
jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-image-picker', () => require('./pictures').picker);
jest.mock('expo-image-manipulator', () => require('./pictures').manipulator);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => require('./region').localization);
// The router's test library would swap in links of its own, which never hear one.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));
jest.mock('expo-linking', () => require('./links').linking);
jest.mock('expo-quick-actions', () => require('./links').quickActions);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// The router's test library would swap in Reanimated's mock, which lacks parts that the app uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The real sheet needs a UI thread. The library ships this stand-in.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
