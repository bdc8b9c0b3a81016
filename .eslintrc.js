const SOURCE_DIRECTORY = 'apps/mobile/src';
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const STAND_IN_IMPORTS = ['**/dev/**', '**/test/**'];
const NATIVE_ADAPTER_IMPORTS = ['**/services/native', '**/services/native/**', './native/**'];
const SCREEN_IMPORTS = ['**/screens/**'];
const VIEW_IMPORTS = [...SCREEN_IMPORTS, '**/components/**', '**/hooks/**', '**/navigation/**'];

/** Returns an override that forbids `patterns` and the stand-ins in the files of `directory`. */
function restrictImports(directory, patterns) {
  return {
    files: [`${SOURCE_DIRECTORY}/${directory}`],
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...STAND_IN_IMPORTS, ...patterns] }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['*.generated.ts', 'android/', 'ios/', 'build/', 'vendor/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', ecmaFeatures: { jsx: true } },
      env: { node: true },
    },

    // Imports point one way: screens, components and hooks, stores, search, service interfaces.
    restrictImports('**', NATIVE_ADAPTER_IMPORTS),
    restrictImports('{components,hooks,theme}/**', [...NATIVE_ADAPTER_IMPORTS, ...SCREEN_IMPORTS]),
    restrictImports('stores/**', [...NATIVE_ADAPTER_IMPORTS, ...VIEW_IMPORTS]),
    restrictImports('search/**', [
      ...NATIVE_ADAPTER_IMPORTS,
      ...VIEW_IMPORTS,
      '**/stores/**',
      'react',
    ]),
    restrictImports('services/*', [
      ...NATIVE_ADAPTER_IMPORTS,
      ...VIEW_IMPORTS,
      '**/stores/**',
      '**/search/**',
    ]),
    restrictImports('services/native/**', [...SCREEN_IMPORTS, '**/stores/**']),
  ],
};
