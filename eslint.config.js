import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const LAYER_MESSAGE = 'Imports go one way; see docs/architecture.md.';

const mayNotImport = (files, folders) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(\\.\\./)+(${folders.join('|')})/`, message: LAYER_MESSAGE }] },
    ],
  },
});

// These work in Chromium, so only lint can catch them before a phone does.
const NOT_ON_HERMES = 'Hermes lacks this or gets it wrong.';
const lacking = (key, names, where) =>
  names.split(' ').map((name) => ({ ...where, [key]: name, message: NOT_ON_HERMES }));
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...lacking('name', 'crypto localStorage sessionStorage navigator Blob BroadcastChannel'),
  ],
  'no-restricted-properties': [
    'error',
    ...lacking('property', 'toSorted'),
    ...lacking('object', 'Object Map', { property: 'groupBy' }),
    ...lacking('property', 'fromAsync', { object: 'Array' }),
    ...lacking(
      'property',
      'NumberFormat DisplayNames ListFormat PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
      { object: 'Intl' },
    ),
  ],
};

export default [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['backend/**', 'bench/**', 'scripts/**', 'test/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.web.{js,jsx}', 'public/**', 'test/browser/**', 'bench/screens/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.serviceworker } },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['App.js', 'src/**/*.{js,jsx}', 'test/native/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['src/**/*.{js,jsx}', 'domain/**'], ignores: ['**/*.web.{js,jsx}'], rules: hermesRules },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/theme/**', 'src/platform/{Overlay,keyboard}*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^(Alert|Modal|KeyboardAvoidingView)$/]',
          message: 'This differs between iOS, Android and the web. Use Sheet or Screen.',
        },
      ],
    },
  },
  mayNotImport(['domain/**'], ['src', 'backend']),
  mayNotImport(['src/**/*.{js,jsx}'], ['backend']),
  mayNotImport(['src/{components,hooks}/**/*.{js,jsx}'], ['backend', 'screens']),
  mayNotImport(['src/{stores,api}/**/*.js'], ['backend', 'screens', 'components', 'hooks']),
  mayNotImport(['backend/**'], ['src']),
  mayNotImport(['backend/controllers/**'], ['src', 'routes']),
  mayNotImport(['backend/services/**'], ['src', 'routes', 'controllers', 'middleware']),
  mayNotImport(['backend/db/**'], ['src', 'routes', 'controllers', 'middleware', 'services']),
];
