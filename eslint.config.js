import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js'];
const REACT_CODE = ['app/**', 'dev/preview/**', 'test/app/**', 'test/doubles/**'].map(
  (folder) => `${folder}/*.js`,
);

const ban = (regex, message) => ({ regex, message, caseSensitive: true });
const banLayers = (...layers) =>
  ban(
    `(^|/)(${layers.join('|')})(/|$)`,
    'Imports run one way: Screens → Hooks → Store and Services → Device.',
  );

const noTooling = ban('^(#|(\\.\\./)+)(dev|test|bench)/', 'A setting names the module to load.');
const noServer = ban('^(#|(\\.\\./)+)server/', 'The app and the server share only protocol.');
const noApp = ban('(^|/)app/(Src|App)', 'The app and the server share only protocol.');
const noAxios = ban('^axios', 'Every network call goes through Services/client.');
const noReact = ban('^react(-native|-redux)?$', 'Services, Store and Helpers hold no React.');
const noNativeModules = ban(
  '^(expo-(secure-store|local-authentication|crypto|file-system|network|notifications|calendar|' +
    'screen-capture|task-manager|background-task|clipboard|device|application|haptics)|' +
    'react-native-(quick-crypto|blob-util|pdf)|@react-native-async-storage)',
  'Only Device imports keys, storage, biometrics, files, network and notifications.',
);
const noDeviceButViews = ban(
  '(^|/)Device/(?!(haptics|\\w+View)$)',
  'Screens and components reach the device through hooks.',
);

const importRule = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const appImportRule = (folder, ...patterns) =>
  importRule([`app/Src/${folder}`], noTooling, noServer, ...patterns);
const layerRule = (folder, ...patterns) =>
  appImportRule(`${folder}/**/*.js`, noAxios, noNativeModules, ...patterns);

const VIEW_LAYERS = ['Navigation', 'Screens', 'Components'];
const COLOUR = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\(|(white|black)$)/i';

const MISSING_FROM_HERMES = [
  ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((use) => ({
  ...use,
  message: 'Node and Chromium have this, but the phone’s engine does not.',
}));

export default [
  { ignores: ['**/dist/', '.cache/', 'screens/', '**/.expo/', 'app/ios/', 'app/android/'] },
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'app/*.config.js', '{server,dev,test,bench}/**/*.{js,cjs}', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev/preview,dev/screens,test/browser,bench}/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{test/app,test/doubles}/**/*.{js,cjs}', 'app/**/*.test.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['protocol/**/*.js'],
    languageOptions: { globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' } },
  },
  {
    files: REACT_CODE,
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },

  importRule(['server/**/*.js'], noTooling, noApp),
  importRule(
    ['protocol/**/*.js'],
    noTooling,
    noServer,
    noApp,
    ban('^(node:|react|expo)', 'Both ends load protocol, so it uses no Node or React Native API.'),
  ),
  importRule(['app/{App,index}.js'], noTooling, noServer, noAxios, noNativeModules),
  layerRule('Navigation', banLayers('Services', 'Store', 'Device')),
  layerRule('Screens', banLayers('Services', 'Store'), noDeviceButViews),
  layerRule('Components', banLayers('Screens', 'Hooks', 'Services', 'Store'), noDeviceButViews),
  layerRule('Hooks', banLayers('Navigation', 'Screens')),
  layerRule('{Services,Store}', banLayers(...VIEW_LAYERS, 'Hooks'), noReact),
  layerRule('Helpers', banLayers(...VIEW_LAYERS, 'Hooks', 'Services', 'Store', 'Device'), noReact),
  layerRule('{Theme,Config}', banLayers(...VIEW_LAYERS, 'Hooks', 'Services', 'Store', 'Device')),
  appImportRule(
    'Services/client{.js,/*.js}',
    banLayers(...VIEW_LAYERS, 'Hooks'),
    noNativeModules,
    noReact,
  ),
  appImportRule('Device/**/*.js', banLayers(...VIEW_LAYERS, 'Hooks', 'Services', 'Store'), noAxios),
  {
    files: ['app/Src/**/*.js', 'protocol/**/*.js'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['app/App.js', 'app/Src/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: noAxios.message,
        })),
      ],
    },
  },
  {
    files: ['app/App.js', 'app/Src/**/*.js'],
    ignores: ['app/Src/Theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}])`,
          message: 'Every colour stands in the theme.',
        },
      ],
    },
  },
];
