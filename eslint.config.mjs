import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import unusedImports from 'eslint-plugin-unused-imports';
import globals from 'globals';
import ts from 'typescript-eslint';

const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'tasks',
  'services',
  'domain',
  'constants',
];
const SHIPPED = [
  ...LAYERS.map(layer => `${layer}/**`),
  'index.ts',
  'createApp.tsx',
];

const folders = names => `^(@/|(\\.\\./)+)(${names.join('|')})/`;

const NO_DEV = {
  regex: `^(@/|(\\.\\.?/)+)(dev|scripts|bench|e2e|__tests__)/`,
  message: 'The release must work with the development tooling deleted.',
};
const NO_STORAGE = {
  regex: '^(firebase/|@react-native-async-storage/)',
  message: 'Only services/ talks to Firebase and AsyncStorage.',
};
const NO_PLATFORM = {
  regex: '^@?(react|expo|firebase|zustand)',
  message: "The diary's rules are plain TypeScript, shared with the server.",
};
const NO_NATIVE_ALERT = {
  name: 'react-native',
  importNames: ['Alert', 'StyleSheet'],
  message: 'Dialogs come from store/dialogStore, and styles from classes.',
};

const usesOf = name =>
  `MemberExpression[property.name="${name}"], ObjectPattern > Property[key.name="${name}"]`;
const NO_LOCAL_STORE = {
  selector: usesOf('store'),
  message:
    "Only services/ touches the local store. Use the diary's commands, or useDiaryStore.",
};
const NO_SET_STATE = {
  selector: usesOf('setState'),
  message:
    'State is changed by the store or engine that keeps it. Add an action there.',
};

const layerRules = LAYERS.map((layer, depth) => ({
  files: [`${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [NO_NATIVE_ALERT],
        patterns: [
          NO_DEV,
          depth > 0 && {
            regex: folders(LAYERS.slice(0, depth)),
            allowTypeImports: layer === 'constants',
            message: `Imports point one way: ${LAYERS.join(' → ')}.`,
          },
          layer !== 'services' && NO_STORAGE,
          layer === 'domain' && NO_PLATFORM,
        ].filter(Boolean),
      },
    ],
  },
}));

const NOT_ON_HERMES = 'Node and Chromium have this, but Hermes does not.';

export default ts.config(
  {
    ignores: [
      '**/.expo',
      '.cache',
      '.dev-data',
      '**/dist',
      'dev/public/basemap',
      'ios',
      'android',
      'functions/lib',
      'test-results',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: {
      react,
      'react-hooks': hooks,
      import: importPlugin,
      'unused-imports': unusedImports,
    },
    settings: {'import/internal-regex': '^@/'},
    rules: {
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      'import/no-duplicates': ['error', {'prefer-inline': true}],
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        {allow: ['\\.(png|jpg|mp4|webm|ttf)$']},
      ],
    },
  },
  {
    // Config files are CommonJS, and jest.mock factories cannot import.
    files: ['**/*.{js,mjs}', '__tests__/**', 'e2e/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  ...layerRules,
  {
    files: ['app/**', 'components/**', 'hooks/**', 'tasks/**'],
    rules: {'no-restricted-syntax': ['error', NO_LOCAL_STORE, NO_SET_STATE]},
  },
  {
    files: ['store/**'],
    rules: {'no-restricted-syntax': ['error', NO_LOCAL_STORE]},
  },
  {
    files: ['index.ts', 'createApp.tsx', 'functions/src/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [NO_DEV]}]},
  },
  {
    files: SHIPPED,
    rules: {
      // A log line could hold diary content.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          name: '__DEV__',
          message: 'Entry points choose services; nothing switches.',
        },
        ...['crypto', 'WebAssembly', 'Buffer'].map(name => ({
          name,
          message: NOT_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          ...[
            'Segmenter',
            'RelativeTimeFormat',
            'PluralRules',
            'DisplayNames',
            'ListFormat',
          ].map(property => ({object: 'Intl', property})),
        ].map(rule => ({...rule, message: NOT_ON_HERMES})),
        {
          property: 'getTimezoneOffset',
          message:
            'Hermes keeps the old zone after a flight. Use deviceZone().',
        },
      ],
    },
  },
  prettier,
);
