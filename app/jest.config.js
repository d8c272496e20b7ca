const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignoredModules, ...otherIgnored] = transformIgnorePatterns;

const common = {
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    ignoredModules.replace(
      '(?!(',
      '(?!(@shopify/flash-list|p-timeout|p-map|escape-goat|fast-check|pure-rand|',
    ),
    ...otherIgnored,
  ],
};

/** Whatever touches React Native runs once for each kind of phone. */
function phone(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
