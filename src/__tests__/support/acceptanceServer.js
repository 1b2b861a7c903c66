import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { fetchBody } from '../../../dev/testing/apiClient';
import { setClock } from '../../../dev/testing/fixtures';
import { TEST_NOW } from './device';
import { launchApp, storeSession } from './renderApp';

/**
 * Runs the real server on a temporary database for the test file. It needs its own
 * process, because this one has React Native's module resolution.
 */
export const setUpAcceptanceServer = () => {
  const server = {};
  let serverProcess;

  beforeAll(async () => {
    serverProcess = fork(
      require.resolve('../../../dev/testing/testServerProcess'),
      { execArgv: [] },
    );
    const [message] = await once(serverProcess, 'message');
    server.baseUrl = message.baseUrl;
    await setClock(server, TEST_NOW);
  });
  beforeEach(() => setClock(server, TEST_NOW));
  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
  return server;
};

/** Closes any running App and starts it again with the same storage. Returns its adapters. */
export const restartApp = async (server, adapters) => {
  await cleanupAsync();
  return launchApp({ baseURL: server.baseUrl, adapter: 'fetch' }, adapters);
};

/** Starts the App as testUser on their own phone: as staff of shop if given, else as a customer. */
export const launchAppAs = async (server, testUser, shop) => {
  await cleanupAsync();
  await AsyncStorage.clear();
  const user = await fetchBody(testUser.get('/me'));
  await storeSession({ token: testUser.token, user, activeShopId: shop?.id });
  return restartApp(server);
};
