const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = './frontend/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/__tests__/**'];

/** A layer may import the layers after it, never those before it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['store'],
  ['services'],
  ['types', 'utils', 'config', 'styles', 'i18n'],
];

const toPaths = (directories) => directories.map((directory) => `${SOURCE}/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
  message: `Imports run one way: ${LAYERS.map((names) => names.join(', ')).join(' → ')}.`,
}));

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/*.generated.ts', 'playwright-report/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/src/**/*.{ts,tsx}', 'frontend/index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: toPaths(LAYERS.slice(1).flat()),
              from: `${SOURCE}/navigation`,
              except: ['./types.ts'],
              message: 'Below the screens, import only the route types from navigation/.',
            },
            {
              target: [SOURCE, './frontend/index.ts'],
              from: ['./frontend/dev', './frontend/test'],
              message: 'Production code imports nothing from dev/ or test/.',
            },
            {
              target: [
                `${SOURCE}/!(services)/**`,
                `${SOURCE}/services/!(platform)/**`,
                `${SOURCE}/services/*`,
                `${SOURCE}/*`,
              ],
              from: `${SOURCE}/services/platform`,
              message: 'Only entry points import the platform adapters.',
            },
          ],
        },
      ],
      'no-console': 'error',
    },
  },
]);
