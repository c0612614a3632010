// These packages publish ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'lucide-react-native',
  'marked',
  'react-native',
  'remend',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Vitest runs every other test.
    testMatch: [
      '<rootDir>/src/platform/native/**/*.test.{ts,tsx}',
      '<rootDir>/src/components/**/*.test.tsx',
      '<rootDir>/index.test.tsx',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    // remend's exports have no entry for require.
    moduleNameMapper: { '^remend$': '<rootDir>/../node_modules/remend/dist/index.js' },
    setupFiles: [
      '@shopify/flash-list/jestSetup',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/dev/jest/hermesGlobals.ts',
      '<rootDir>/dev/jest/libraryMocks.ts',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its modules on first use, so with a cold cache a test includes their transformation.
  testTimeout: 120_000,
};
