import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PRODUCTION = ['./index.js', './App.js', './src', './functions'];

// Each zone forbids files under `target` from importing files under `from`.
const IMPORT_ZONES = [
  { target: PRODUCTION, from: ['./dev', './test', './bench', './scripts'] },
  { target: './functions', from: './src' },
  { target: ['./index.js', './App.js', './src'], from: './functions', except: ['./domain'] },
  { target: './functions/domain', from: './functions', except: ['./domain', './node_modules'] },
  {
    target: ['./functions/runtime', './functions/ports'],
    from: './functions',
    except: ['./domain', './runtime', './ports', './locales', './node_modules'],
  },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  {
    target: ['./src/stores', './src/services'],
    from: ['./src/screens', './src/navigation', './src/components', './src/hooks'],
  },
];

const FIREBASE_PACKAGES = { group: ['firebase', 'firebase/*'], message: 'Use src/services/backend.' };
const IMPURE_PACKAGES = {
  group: ['firebase*', 'react', 'react-*', 'expo', 'expo-*', 'node:*'],
  message: 'functions/domain must run unchanged in the app and on the server.',
};

const SYSTEM_CLOCK = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({ selector, message: 'Read the time from the injected clock.' }));

const INTERFACE_LITERALS = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Define colours in the theme.' },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Translate this text with t().' },
  {
    selector:
      'JSXAttribute[name.name=/^(title|label|hint|message|placeholder|accessibilityLabel|aria-label)$/] > Literal[value=/[A-Za-z]/]',
    message: 'Translate this text with t().',
  },
  {
    selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
    message: 'Use the Start or End property, which mirrors in right-to-left languages.',
  },
];

// Node and browsers have these, so no test would notice that a phone does not.
const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { property: 'formatToParts' },
].map((restriction) => ({ ...restriction, message: 'This is missing or incomplete on Hermes.' }));

const REACT_HOOKS_RULES = expoConfig
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react-hooks/'));

export default defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'dev/.data', 'test-results', 'screenshots']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The resolver does not read package `exports` maps; the bundler and Node check those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'functions/**'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-syntax': ['error', ...SYSTEM_CLOCK],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/backend/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_PACKAGES] }] },
  },
  {
    files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
    rules: { 'no-restricted-syntax': ['error', ...SYSTEM_CLOCK, ...INTERFACE_LITERALS] },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'functions/domain/**', 'dev/app/**', 'dev/standIns/**'],
    ignores: ['**/*.web.js'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['functions/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [IMPURE_PACKAGES] }] },
  },
  {
    // These directories hold no components, and the rules run React Compiler on every file that they see.
    files: ['functions/**', 'bench/**', 'scripts/**', 'test/**'],
    ignores: ['test/screens/**'],
    rules: Object.fromEntries(REACT_HOOKS_RULES.map((name) => [name, 'off'])),
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
]);
