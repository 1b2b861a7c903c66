import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Imports every module in directoryUrl, which must end with a slash. */
export const importDirectory = async directoryUrl => {
  const modules = [];
  for (const fileName of readdirSync(directoryUrl)) {
    modules.push(await import(fileURLToPath(new URL(fileName, directoryUrl))));
  }
  return modules;
};
