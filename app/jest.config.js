const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignoredModules, ...otherIgnored] = transformIgnorePatterns;

const common = {
  // Looking up a global is slow in Jest's sandbox, and React looks up these for every element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math', 'Reflect', 'Boolean', 'String'],
  transformIgnorePatterns: [
    ignoredModules.replace(
      '(?!(',
      '(?!(@shopify/flash-list|p-timeout|p-map|escape-goat|fast-check|pure-rand|',
    ),
    ...otherIgnored,
  ],
};

/** Tests that touch React Native run once for each platform. */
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
