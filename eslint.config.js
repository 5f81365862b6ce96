const js = require('@eslint/js');
const imports = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const hooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

// A folder may import only from those after it.
const layers = [
  'stacks',
  'screens',
  'components',
  'hooks',
  'store',
  'storage',
  'services',
  'domain',
  'locales',
  'constants',
].map(name => `./src/${name}`);

const nativeLibraries = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-iap',
  'react-native-localize',
  'react-native-share',
];

const notOnHermes = 'Hermes, the engine on the phone, lacks this.';
const inexact = 'Floats round money wrongly. Use src/domain/numbers.';

module.exports = [
  {ignores: ['android', 'ios', 'web/dist', 'build', 'coverage']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {import: imports, 'react-hooks': hooks},
    languageOptions: {ecmaVersion: 'latest'},
    settings: {react: {version: 'detect'}, 'import/ignore': ['node_modules']},
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    languageOptions: {
      globals: {
        __DEV__: 'readonly',
        AbortController: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        require: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: {
      'react/jsx-no-literals': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((target, index) => ({
            target,
            from: layers.slice(0, index + 1),
          })),
        },
      ],
      'no-restricted-imports': ['error', {patterns: nativeLibraries}],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'Iterator', 'Intl'].map(name => ({
          name,
          message: notOnHermes,
        })),
        {name: 'parseFloat', message: inexact},
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
          property,
          message: notOnHermes,
        })),
        ...['toFixed', 'toPrecision', 'toLocaleString'].map(property => ({
          property,
          message: inexact,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          // Iterator helpers, as in map.values().filter(…).
          selector:
            'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
          message: notOnHermes,
        },
      ],
    },
  },
  {
    files: ['src/services/**', 'src/components/forms/DateTimeControl.js'],
    rules: {'no-restricted-imports': 'off'},
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '!react-native-uuid', '@*']},
      ],
    },
  },
  {
    files: ['web/**', '**/*.web.js', '__tests__/browser/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: [
      '*.config.js',
      '.prettierrc.js',
      'scripts/**',
      'bench/**',
      '**/*.mjs',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['__tests__/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
];
