import AsyncStorage from '@react-native-async-storage/async-storage';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { resetDevice } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

configure({ asyncUtilTimeout: 20000 });

// The dropdown opens only after it has measured its position.
View.prototype.measureInWindow = callback => callback(0, 0, 360, 48);

// Animations and HTTP responses run on real timers, so some updates arrive outside act().
const IGNORED_WARNINGS =
  /not wrapped in act|InteractionManager has been deprecated/;
for (const level of ['warn', 'error']) {
  const writeLog = global.console[level];
  global.console[level] = (message, ...values) => {
    if (!IGNORED_WARNINGS.test(message)) {
      writeLog(message, ...values);
    }
  };
}

// Libraries such as flash-message leave timeouts that would fire after teardown.
const timeoutIds = [];
const setRealTimeout = global.setTimeout;
global.setTimeout = (...timeoutArguments) => {
  const timeoutId = setRealTimeout(...timeoutArguments);
  timeoutIds.push(timeoutId);
  return timeoutId;
};
afterAll(() => timeoutIds.forEach(clearTimeout));

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
});
