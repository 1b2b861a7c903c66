// Controls the simulated phone: its clock, language and network.
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

export const TEST_NOW = '2027-01-08T11:00:00+05:30';

const getRealNow = Date.now;
const networkListeners = new Set();
let isConnected = true;

/** The clock keeps running from timestamp. */
export const setDeviceClock = timestamp => {
  const offsetMs = new Date(timestamp).getTime() - getRealNow();
  Date.now = () => getRealNow() + offsetMs;
};

export const setDeviceLanguage = languageCode =>
  getLocales.mockReturnValue([{ languageCode }]);

export const isDeviceConnected = () => isConnected;

export const setDeviceConnected = nextIsConnected =>
  act(async () => {
    isConnected = nextIsConnected;
    networkListeners.forEach(listener => listener({ isConnected }));
  });

export const resetDevice = () => {
  isConnected = true;
  setDeviceClock(TEST_NOW);
  setDeviceLanguage('en');
  NetInfo.addEventListener.mockImplementation(listener => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });
};
