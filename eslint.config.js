import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/test/**'];

const DEV_IMPORTS = { regex: '(^|/)dev(-app)?(/|$)', message: 'Only tests may import dev/.' };
const ADAPTER_IMPORTS = { regex: '(^|/)adapters/', message: 'Only entry points may import adapters.' };
const SERVER_IMPORTS = {
  regex: '^(@daybench|(\\.\\./)*\\.\\.)/server/',
  message: 'This layer may not import the server.',
};
const APP_IMPORTS = { regex: '(^|/)mobile/', message: 'This layer may not import the app.' };
const ROUTE_IMPORTS = { regex: '\\.\\./app/', message: 'Nothing may import a route.' };
const RESOURCE_IMPORTS = { regex: '/useResource$', message: "Load data through an area's hook." };
const COMPONENT_IMPORTS = {
  regex: '/components/',
  message: 'Hooks and api modules may not import components.',
};
const STORE_IMPORTS = { regex: 'Store\\.js$', message: 'Routes call services, not stores.' };
const OTHER_AREA_IMPORTS = {
  regex: '^\\.\\./.+(Store|Routes)\\.js$',
  message: 'Reach another area through `services`.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const APP_PATTERNS = [ADAPTER_IMPORTS, SERVER_IMPORTS, ROUTE_IMPORTS];
const SERVER_PATTERNS = [APP_IMPORTS, ADAPTER_IMPORTS, OTHER_AREA_IMPORTS];

export default defineConfig([
  globalIgnores(['**/dist/', 'mobile/assets/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // Vitest and Playwright require a destructured first parameter in each fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      // The plugin's resolver does not read package `exports`. Node and Metro fail on a bad package import.
      // Generated assets exist only once the app has been bundled.
      'import/no-unresolved': ['error', { ignore: ['^[^.]', '/assets/generated/'] }],
    },
    // Checks named imports between our own modules, without parsing every dependency.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['{server,dev,e2e,bench}/**', '**/*.config.{js,cjs}', 'mobile/{scripts,test}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['mobile/test/**', '**/*.test.jsx'], languageOptions: { globals: globals.jest } },
  restrictImports(['rules/**/*.js'], [APP_IMPORTS, ADAPTER_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['adapters/**/*.{js,jsx}'], [APP_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['mobile/index.js'], [SERVER_IMPORTS]),
  restrictImports(['mobile/src/**/*.js'], [...APP_PATTERNS, COMPONENT_IMPORTS]),
  restrictImports(['mobile/{app,routes,src}/**/*.jsx'], [...APP_PATTERNS, RESOURCE_IMPORTS]),
  restrictImports(['server/**/*.js'], SERVER_PATTERNS),
  restrictImports(['server/**/*Routes.js'], [...SERVER_PATTERNS, STORE_IMPORTS]),
  {
    files: ['server/src/**/*.js'],
    ignores: [...TEST_FILES, '**/*Store.js', 'server/src/platform/database.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the time from the injected clock.' },
        { object: 'database', property: 'prepare', message: 'SQL belongs in a store.' },
      ],
    },
  },
]);
