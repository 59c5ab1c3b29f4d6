const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILES = '\\.[jt]sx?$';
const babel = iosPreset.transform[SOURCE_FILES];

// These packages ship only ES modules, so Babel has to see them too.
const [untransformed, ...otherUntransformed] = iosPreset.transformIgnorePatterns;
const ES_MODULES = 'd3-|internmap|unpdf|@kingstinct|@noble';

const shared = {
  transform: { '\\.mjs$': babel },
  transformIgnorePatterns: [
    untransformed.replace('(?!(', `(?!(${ES_MODULES}|`),
    ...otherUntransformed,
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

/** Tests that render or touch a native module (`.test.tsx`) run once for each phone. */
const phoneProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setupPhone.ts'],
});

module.exports = {
  // The first run transforms React Native itself.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/test/globalSetup.ts',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { ...shared.transform, [SOURCE_FILES]: babel },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
