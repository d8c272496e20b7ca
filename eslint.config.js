import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

/** What each folder of app/src may import, besides itself and the contract. */
const MAY_IMPORT = {
  types: [],
  theme: [],
  rules: ['types'],
  i18n: ['types', 'rules'],
  storage: ['types', 'rules'],
  contexts: ['types', 'rules'],
  services: ['types', 'rules', 'theme'],
  components: ['types', 'rules', 'i18n', 'theme'],
  zip: ['types'],
  report: ['types', 'rules', 'i18n', 'theme', 'zip'],
  backup: ['types', 'rules', 'storage', 'zip'],
  hooks: ['types', 'rules', 'i18n', 'storage', 'report', 'backup', 'contexts'],
  screens: ['types', 'rules', 'i18n', 'theme', 'components', 'hooks', 'contexts'],
};

const importZones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `app/src/${folder}`,
    from: 'app/src',
    except: [folder, ...allowed],
    message: `${folder} may import ${allowed.join(', ') || 'no other folder'}.`,
  })),
  { target: 'app/src/*.tsx', from: 'app/src/services', message: 'Entry points hand services in.' },
  {
    target: ['app/index.ts', '{app,server,contract}/src/**/!(*.test).{ts,tsx}'],
    from: 'dev',
    message: 'Nothing from dev/ ships.',
  },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Temporal' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'screenshots', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'app/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'no-nested-ternary': 'error',
      // The app reads no environment variables, and the rest is not bundled.
      'expo/no-env-var-destructuring': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@turmlog/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates them as transforms, which its types confuse with a Rect's own.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  // A Fastify plugin is async even if it awaits nothing.
  { files: ['server/src/routes/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  // Playwright reads what a fixture needs from its first parameter, even if that is nothing.
  { files: ['e2e/**', 'dev/screenshots/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['app/src/**', 'contract/**', 'dev/phone/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Phones do not have it.' })),
      ],
    },
  },
);
