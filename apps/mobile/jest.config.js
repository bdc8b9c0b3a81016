/** Packages that publish JSX, TypeScript, Flow or ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@iconify-icons',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  };
}

module.exports = {
  // The first render of the app compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
  // Every test runs as iOS. Those that render or use a native adapter also run as Android.
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{js,ts,tsx}']),
    createProject('android', [
      '<rootDir>/**/*.test.tsx',
      '<rootDir>/src/services/native/**/*.test.ts',
    ]),
  ],
};
