import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ApiError } from '../../ApiError.js';

const WORKER_URL = new URL('./parser/worker.js', import.meta.url);
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 288,
  maxYoungGenerationSizeMb: 24,
};
const PARSE_TIMEOUT_MS = 60000;
const LIMIT_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const runWorker = async workerData => {
  const worker = new Worker(WORKER_URL, {
    workerData,
    resourceLimits: RESOURCE_LIMITS,
  });
  try {
    const [{ register, apiError }] = await once(worker, 'message', {
      signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
    });
    if (apiError) {
      throw new ApiError(apiError.code, apiError.message, apiError.details);
    }
    return register;
  } catch (error) {
    throw LIMIT_ERROR_CODES.includes(error.code)
      ? new ApiError(
          'IMPORT_TOO_LARGE',
          `Parsing exceeded its memory or time limit (${error.code})`,
        )
      : error;
  } finally {
    await worker.terminate();
  }
};

const limitConcurrency = pLimit(1);

/** Runs parseRegister in a worker thread. Files queue for one thread, which bounds memory. */
export const parseInWorker = input => limitConcurrency(runWorker, input);
