import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(
        ', ',
      )} is on PATH. Set CHROMIUM_PATH in .env to the executable.`,
    );
  }
  return chromiumPath;
}
