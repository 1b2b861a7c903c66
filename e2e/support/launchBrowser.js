import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const findChromium = () => {
  const candidatePaths = process.env.PATH.split(delimiter).map(directory =>
    join(directory, 'chromium'),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
