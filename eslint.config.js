const reactNativeConfig = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const globals = require('globals');
const tseslint = require('typescript-eslint');

const typeScriptFiles = ['**/*.{ts,tsx}'];

/** For each directory of src/, the directories of src/ that it may import. */
const allowedImports = {
  domain: [],
  drawing: ['domain'],
  i18n: ['domain'],
  theme: ['drawing', 'domain'],
  services: ['drawing', 'domain', 'theme', 'i18n'],
  data: ['services', 'drawing', 'domain'],
  components: ['services', 'drawing', 'domain', 'theme', 'i18n', 'assets'],
};

const importZones = [
  ...Object.entries(allowedImports).map(([directory, dependencies]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...dependencies].map(name => `./${name}`),
    message:
      'Imports point from scenes towards domain; see docs/architecture.md.',
  })),
  {
    target: ['./src', './web', './modules', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code must not import dev/, test/ or bench/.',
  },
  {
    target: ['./src/scenes', './src/components', './src/data', './src/App.tsx'],
    from: ['./src/services/native', './modules'],
    message: 'Native services are passed to <App> by index.js.',
  },
];

module.exports = [
  {
    ignores: [
      'dist',
      'out',
      'backend',
      'ios',
      'android',
      'test-results',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  ...tseslint.configs.recommendedTypeChecked.map(config => ({
    ...config,
    files: typeScriptFiles,
  })),
  {
    files: typeScriptFiles,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // Render callbacks, such as the argument of openOverlay, are called rather than mounted.
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    plugins: {'import-x': importX},
    settings: {'import-x/resolver-next': [createTypeScriptImportResolver()]},
    rules: {'import-x/no-restricted-paths': ['error', {zones: importZones}]},
  },
  {
    files: ['src/**', 'web/**'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['src/domain/**', 'src/drawing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '@react-*', '@reduxjs/*', 'redux*']},
      ],
    },
  },
  {
    files: ['test/**', 'bench/**'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
  },
  {
    files: ['*.js', '**/*.mjs', 'scripts/**'],
    languageOptions: {globals: globals.node},
  },
];
