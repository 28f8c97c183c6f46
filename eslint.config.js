const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE_FILES = ['index.ts', '{app,src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** The layers that each layer of `src/` may import, besides itself, `types` and `utils`. */
const ALLOWED_IMPORTS = {
  screens: ['hooks', 'components', 'styles'],
  components: ['styles'],
  hooks: ['contexts', 'services', 'data', 'domain'],
  contexts: ['services'],
  services: [],
  data: [],
  domain: [],
  styles: [],
  utils: [],
  types: [],
};

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-clipboard',
  'expo-crypto',
  'expo-haptics',
  'expo-linking',
  'expo-network',
  'expo-sqlite',
];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, 'types', 'utils', ...allowedLayers])].map((name) => `./${name}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'artifacts/', 'src/data/generated/']),
  expoConfig,
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: './app' },
            { target: ['./app', './src'], from: ['./content', './dev', './e2e', './scripts', './test'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_MODULES.map((name) => ({ name, message: 'Only src/services imports device modules.' })),
      ],
    },
  },
]);
