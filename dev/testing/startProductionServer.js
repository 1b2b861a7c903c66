import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { DEV_ENVIRONMENT } from '../environment.js';

const ENTRY_POINT = fileURLToPath(
  new URL('../../server/index.js', import.meta.url),
);

/**
 * Runs server/index.js in a child process on a free loopback port. Rejects with its stderr if
 * it fails to start. stopServer resolves to the exit code.
 */
export const startProductionServer = async environment => {
  const serverProcess = spawn(process.execPath, [ENTRY_POINT], {
    env: {
      PORT: '0',
      OTP_SECRET: DEV_ENVIRONMENT.OTP_SECRET,
      TZ: process.env.TZ,
      ...environment,
    },
  });
  const exitPromise = once(serverProcess, 'exit');
  const logLines = createInterface(serverProcess.stdout);

  const port = await new Promise((resolve, reject) => {
    logLines.on(
      'line',
      line =>
        line.includes('"Server started"') && resolve(JSON.parse(line).port),
    );
    readText(serverProcess.stderr).then(stderr => reject(new Error(stderr)));
  });

  const stopServer = async (signal = 'SIGTERM') => {
    serverProcess.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  };
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    pid: serverProcess.pid,
    logLines,
    stopServer,
  };
};
