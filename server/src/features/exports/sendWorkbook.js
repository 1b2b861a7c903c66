import { once } from 'node:events';
import { PassThrough, pipeline } from 'node:stream';
import { Worker } from 'node:worker_threads';

const WORKER_URL = new URL('./workbookWorker.js', import.meta.url);
const RESOURCE_LIMITS = {
  maxOldGenerationSizeMb: 256,
  maxYoungGenerationSizeMb: 24,
};
// exceljs ignores backpressure. Without this buffer, a slow download would accumulate as XML,
// which is many times larger than the compressed file.
const OUTPUT_BUFFER_BYTES = 32 * 1024 * 1024;

/**
 * Streams a one-sheet .xlsx file to response from a worker thread. batches is an iterable, sync
 * or async, of row arrays, and formatRow converts a row to an object with a value for each of
 * columns. Resolves after the last batch, so the caller's transaction never waits for the download.
 */
export const sendWorkbook = async (
  response,
  { sheet, locale, columns, batches = [], formatRow },
) => {
  // The client may have disconnected while the export was queued.
  if (response.destroyed) {
    return;
  }
  const worker = new Worker(WORKER_URL, {
    workerData: { sheet, locale, columns },
    stdout: true,
    resourceLimits: RESOURCE_LIMITS,
  });
  const download = new AbortController();
  const buffer = new PassThrough({ highWaterMark: OUTPUT_BUFFER_BYTES });
  // A failure resets the connection, so that a partial file never looks complete.
  worker.on('error', error => response.destroy(error));
  response.attachment(`${sheet}.xlsx`);
  pipeline(worker.stdout, buffer, response, () => {
    download.abort();
    worker.terminate();
  });

  try {
    for await (const rows of batches) {
      worker.postMessage(rows.map(formatRow));
      await once(worker, 'message', { signal: download.signal });
    }
    worker.postMessage(null);
  } catch (error) {
    response.destroy();
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
};
