const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Each entry lists directories of `src/`; a directory may not import from the entries above it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services', 'state'],
  ['crypto', 'platform', 'utils'],
];

const layerZones = LAYERS.flatMap((directories, index) =>
  LAYERS.slice(0, index).map((higherDirectories) => ({
    target: directories.map((directory) => `./src/${directory}`),
    from: higherDirectories.map((directory) => `./src/${directory}`),
    message: 'Imports go from screens to hooks and components to services.',
  })),
);

const devZone = {
  target: ['./src', './index.ts', './index.web.ts'],
  from: ['./dev', './test-support', './e2e', './scripts'],
  message: 'The product does not import dev or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '.cache',
    'android',
    'dist',
    'ios',
    'server',
    'src/services/api/generated',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these, and they take most of the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx', 'index.ts', 'index.web.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [devZone, ...layerZones] },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/crypto/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not a hook.
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
