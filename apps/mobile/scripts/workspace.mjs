import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Returns the absolute path of `relativePath` inside the installed package `packageName`. */
export function resolvePackageFile(packageName, relativePath) {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
}

/** Runs `command` in the app directory and returns its standard output. Throws when it fails. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, { cwd: APP_DIRECTORY, encoding: 'utf8' });
}

/** Returns the path of a new, empty directory under the git-ignored `build/`. */
export function createOutputDirectory(name) {
  const outputDirectory = path.join(APP_DIRECTORY, 'build', name);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}
