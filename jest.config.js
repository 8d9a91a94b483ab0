const expoPreset = require('jest-expo/jest-preset');

const [presetIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const ESM_ONLY_PACKAGES = ['lucide-react-native', 'p-timeout', 'nanoid'];

const sharedConfig = {
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.m?[jt]sx?$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    presetIgnorePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      transform: sharedConfig.transform,
      transformIgnorePatterns: sharedConfig.transformIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.test.tsx'],
    })),
  ],
};
