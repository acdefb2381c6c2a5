/** Every phone test starts as a fresh install. */
const AsyncStorage = require('@react-native-async-storage/async-storage');

const disk = require('./native/disk');
const faults = require('./native/faults');
const notifications = require('./native/notifications');
const { travelTo } = require('./native/region');
const { killApp } = require('./phone');

beforeEach(async () => {
  disk.format();
  notifications.reset();
  travelTo();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(async () => {
  faults.failWhen(null);
  await killApp();
  jest.useRealTimers();
});

afterAll(disk.remove);
