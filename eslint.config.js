const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

// Each layer may import only the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['actions'],
  ['db', 'api'],
  ['services'],
  ['lib'],
];

const toAppPaths = (directories) => directories.map((directory) => `./src/app/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toAppPaths(layer),
  from: toAppPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'Imports go one way: screens, components, hooks, actions, db and api, services, lib.',
}));

module.exports = defineConfig(
  globalIgnores([
    'server/',
    'android/',
    'ios/',
    '**/.expo/',
    '**/dist/',
    'playwright-report/',
    'test-results/',
    'src/app/api/schema.generated.ts',
    'src/app/db/migrations/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package to repeat checks that TypeScript already makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: toAppPaths(['screens', 'components']),
              from: toAppPaths(['actions', 'db', 'api']),
              message: 'Screens and components reach data through hooks.',
            },
            {
              target: ['./src', './index.ts'],
              from: './dev',
              message: 'Production code cannot import dev/.',
            },
            {
              target: './src/common',
              from: ['./src/app', './src/locales'],
              message: 'The UI kit cannot import the product.',
            },
            {
              target: './src/app',
              from: './src/common',
              except: ['./ui.ts'],
              message: 'Import the UI kit from common/ui.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // An asynchronous interface is implemented with `async`, so that a throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services and hooks return closures, which are safe to destructure.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/app/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'drizzle-orm'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'modules/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
);
