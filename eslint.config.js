import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** A directory may import its own layer and the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'context'],
  ['store'],
  ['storage'],
  ['domain'],
  ['constants', 'utils', 'locales'],
];
const SHIPPED_DIRECTORIES = [...LAYERS.flat(), 'services'];
const NODE_COMPATIBLE_DIRECTORIES = ['store', 'storage', 'domain', 'constants', 'utils', 'locales'];

const toFilePatterns = (directories) => directories.map((name) => `${name}/**/*.{js,jsx}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index).flat(), 'services'],
  })),
  { target: 'services', from: LAYERS.slice(0, -1).flat() },
  { target: [...SHIPPED_DIRECTORIES, 'index.js'], from: ['dev', 'tests', 'benchmarks', 'scripts'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this completely.';

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/', 'android/', 'ios/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.js', ...toFilePatterns(SHIPPED_DIRECTORIES)],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'TextDecoder', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser behaviour belongs in dev/.',
        },
        {
          selector: 'TaggedTemplateExpression > TemplateLiteral[expressions.length>0]',
          message: 'The React Compiler skips a component that has this. Use tw.style(`...`).',
        },
        {
          selector: "JSXAttribute[name.name='maxLength']",
          message: 'maxLength interrupts input-method composition. Validate on submit.',
        },
      ],
    },
  },
  {
    files: toFilePatterns(NODE_COMPATIBLE_DIRECTORIES),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-*/*', 'expo*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['*.config.js', ...toFilePatterns(['tests', 'benchmarks', 'scripts', 'plugins', 'dev'])],
    languageOptions: { globals: globals.node },
  },
  { files: toFilePatterns(['tests']), languageOptions: { globals: globals.jest } },
]);
