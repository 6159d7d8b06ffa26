const preset = require('jest-expo/ios/jest-preset');

// A zone with daylight saving, so that results do not depend on the machine's.
process.env.TZ = 'America/New_York';

const [ignoredPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [
    ignoredPackages.replace('(?!(', '(?!(uuid|victory|'),
    ...otherIgnorePatterns,
  ],
  testTimeout: 120_000,
};
