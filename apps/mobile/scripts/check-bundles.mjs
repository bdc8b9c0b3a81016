// Builds both release bundles as Xcode and Gradle do, then checks their contents and size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  createOutputDirectory,
  PLATFORMS,
  resolvePackageFile,
  runCommand,
} from './workspace.mjs';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_FILE_PATTERN = /^(dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATHS = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
};

function buildBundle(platform) {
  const outputDirectory = createOutputDirectory(`bundle-${platform}`);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache ignores changes to babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function findDevelopmentFiles(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(APP_DIRECTORY, source));
  assert(sourcePaths.includes('index.js'), `${bundlePath}.map does not list index.js`);
  return sourcePaths.filter(sourcePath => DEVELOPMENT_FILE_PATTERN.test(sourcePath));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolvePackageFile('hermes-compiler', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);

  const developmentFiles = findDevelopmentFiles(bundlePath);
  assert(
    developmentFiles.length === 0,
    `The ${platform} bundle contains development files: ${developmentFiles.join(', ')}`,
  );

  const { size } = statSync(compileBytecode(bundlePath));
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
}
