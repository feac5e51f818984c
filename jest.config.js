const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const SOURCE_PATHS = { '^@/(.*)$': '<rootDir>/src/$1' };

function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,device}/**/*.test.{ts,tsx}'],
    // Compiles components with the React Compiler, as the release bundle does.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...SOURCE_PATHS,
      // Metro bundles this library's source. Its prebuilt copy has no compiled worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'],
  };
}

module.exports = {
  // The first render in a cold run compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{domain,storage,configuration}/**/*.test.ts'],
      moduleNameMapper: SOURCE_PATHS,
      transformIgnorePatterns: ['node_modules/(?!expo/virtual)'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
