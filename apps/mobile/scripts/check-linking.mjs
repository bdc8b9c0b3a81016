// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createOutputDirectory, PLATFORMS, resolvePackageFile, runCommand } from './workspace.mjs';

const { project, dependencies } = JSON.parse(runCommand('npx', ['react-native', 'config']));

function generateSpecs(platform) {
  const outputDirectory = createOutputDirectory(`codegen-${platform}`);
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'scripts/generate-codegen-artifacts.js'),
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, { recursive: true });
}

/** Returns undefined for a library that has no spec or ships its generated code. */
function getSpecName(library) {
  const manifest = JSON.parse(readFileSync(path.join(library.root, 'package.json'), 'utf8'));
  return manifest.codegenConfig?.includesGeneratedCode ? undefined : manifest.codegenConfig?.name;
}

for (const platform of PLATFORMS) {
  assert(project[platform], `Autolinking found no ${platform} project`);
  const libraries = Object.values(dependencies).filter(library => library.platforms[platform]);
  assert(libraries.length > 0, `Autolinking found no ${platform} library`);

  const generatedPaths = generateSpecs(platform);
  const specNames = libraries.map(getSpecName).filter(Boolean);
  for (const specName of specNames) {
    assert(
      generatedPaths.some(generatedPath => generatedPath.includes(specName)),
      `Codegen wrote no ${platform} file for the spec ${specName}`,
    );
  }
  console.log(
    `${platform}: ${libraries.length} libraries linked, ${specNames.length} specs generated`,
  );
}
