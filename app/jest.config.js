const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignoredModules, ...otherIgnored] = transformIgnorePatterns;

const common = {
  clearMocks: true,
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

function transformFor(platform) {
  const swc = { jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } } };
  const babel = {
    // Without `engine`, Babel targets an older Hermes than the app ships with.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    // Worklets need no compiling, because tests/setup.ts mocks Reanimated.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  };

  // React Native's packages need Babel. SWC compiles our own code, in a fraction of the time.
  return {
    '^(?!.*node_modules).*\\.tsx?$': ['@swc/jest', swc],
    '\\.[jt]sx?$': ['babel-jest', babel],
  };
}

/** Tests that touch React Native run once for each platform. */
function phone(platform) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: transformFor(platform),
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
      transform: transformFor('ios'),
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
