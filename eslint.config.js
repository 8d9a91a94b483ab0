const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  utils: [],
  services: ['utils'],
  db: ['services', 'utils'],
  store: ['services', 'utils'],
  components: ['services', 'utils'],
  screens: ['components', 'store', 'services', 'utils'],
};

const CALCULATION_DIRECTORIES = 'calculation,soil,fertility,liming,gypsum,quantity,crops';

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: './src/App.tsx', from: './src/db' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  {
    target: ['./dev/**', './src/App.tsx', './src/!(services)/**', './src/services/!(native)/**'],
    from: './src/services/native/**',
    message: 'Only index.ts imports src/services/native.',
  },
];

const MISSING_IN_HERMES = [
  ['Intl', 'ListFormat'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'Segmenter'],
  ['Intl', 'DisplayNames'],
  ['Intl', 'Locale'],
  ['crypto', 'randomUUID'],
].map(([object, property]) => ({ object, property, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'dev/dist', '**/.expo', 'test-results'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'parseFloat'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput', 'Pressable', 'Alert'],
              allowTypeImports: true,
              message: 'Use the equivalent in src/components.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/components/{Text,Touchable,fields/InputBox}.tsx'],
    rules: { 'no-restricted-imports': 'off' },
  },
  {
    files: [`src/services/{${CALCULATION_DIRECTORIES}}/**`],
    rules: {
      'no-restricted-globals': ['error', 'Date', 'parseFloat'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', 'i18next', '**/i18n/*', '**/platform/*'],
              message: 'Calculations are pure: no UI, storage, clock or translation.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js', 'e2e/**', 'test/**', 'benchmark/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/setup.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
