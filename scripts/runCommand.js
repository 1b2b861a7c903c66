import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Resolves to the standard output of command. Rejects if its exit code is not 0. */
export const runCommand = async (command, args, environment = {}) => {
  const { stdout } = await execFileAsync(command, args, {
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, ...environment },
  });
  return stdout;
};
