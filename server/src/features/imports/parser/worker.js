// Entry point of the worker thread that parseInWorker starts.
import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../../../ApiError.js';
import { parseRegister } from './parseRegister.js';

try {
  parentPort.postMessage({ register: await parseRegister(workerData) });
} catch (error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  // Structured cloning drops an error's class.
  const { code, message, details } = error;
  parentPort.postMessage({ apiError: { code, message, details } });
}
