const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

/** Forbids imports from dev/, test/ and `upperLayers` in the production code of `directories`. */
const restrictImports = (directories, upperLayers) => ({
  files: directories.map((directory) => `mobile/${directory}`),
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: ['dev', 'test', '@test', ...upperLayers].map((layer) => `**/${layer}/**`) },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'backend', 'mobile/src/api/generated'] },
  expoConfig,
  {
    files: ['mobile/**'],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  { files: ['**/*.{js,mjs}', 'e2e/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/jest.setup.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/{api,auth,components,hooks,reminders,sync}/**'], ['screens']),
  restrictImports(['src/{device,domain,storage}/**'], ['screens', 'auth', 'sync']),
]);
