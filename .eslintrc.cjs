const { builtinModules } = require('node:module');
const { globals: phoneGlobals } = require('@react-native/eslint-config');

const TESTS = ['**/*.test.js', '**/testing/**'];
const RUNS_IN_NODE = [
  'server',
  'scripts',
  'bench',
  'e2e',
  'simulation',
  'test',
];

const folders = (...names) =>
  names.flatMap(name => [`../**/${name}`, `../**/${name}/**`]);

const NODE = {
  group: ['node:*', ...builtinModules.map(name => `/${name}`)],
  message: 'This code also runs where there is no Node.',
};
const REACT = {
  group: ['/react', '/react-*', '/@react-*', '/zustand'],
  message: 'This code knows nothing of React.',
};
const direction = group => ({
  group,
  message:
    'Imports run one way: screens -> components, store; store -> api, db, device; all -> core.',
});

const mayNotImport = (files, ...patterns) => ({
  files,
  excludedFiles: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layer = (name, ...above) =>
  mayNotImport(
    [`src/${name}/**`],
    NODE,
    direction(folders('server', 'console', ...above)),
  );

const DATA = ['api', 'db', 'device/database', 'device/archive'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2022 },
  reportUnusedDisableDirectives: true,
  ignorePatterns: ['/android', '/ios', '/dist', '/data', '!.*.cjs'],
  overrides: [
    {
      files: [
        ...RUNS_IN_NODE.map(name => `${name}/**`),
        ...TESTS,
        '*.cjs',
        '*.config.js',
      ],
      env: { node: true },
    },
    {
      // Browser tests and benchmarks hand functions to the page.
      files: [
        'web/**',
        'console/**',
        '*.web.js',
        'src/device/browser/**',
        'e2e/**',
        'bench/**',
      ],
      env: { browser: true },
    },
    { files: ['*.worker.js'], env: { worker: true } },
    { files: ['test/jest/**'], env: { jest: true } },
    {
      files: ['core/**'],
      excludedFiles: TESTS,
      rules: {
        'no-restricted-globals': [
          'error',
          ...Object.keys(phoneGlobals).filter(
            name => !['Map', 'Set', 'Promise'].includes(name),
          ),
        ],
        'no-restricted-properties': [
          'error',
          {
            object: 'Date',
            property: 'now',
            message: 'Take the time as input.',
          },
        ],
      },
    },
    {
      files: ['core/**', 'src/**', 'App.js'],
      excludedFiles: [...TESTS, '*.web.js', '*.worker.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'CallExpression > MemberExpression.callee[property.name=/^(toSorted|groupBy|at)$/]',
            message: 'Not every supported Hermes has this method.',
          },
          {
            selector:
              'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
            message: 'A phone draws a string only inside Text.',
          },
        ],
      },
    },
    mayNotImport(
      ['core/**'],
      NODE,
      REACT,
      direction(folders('src', 'server', 'console')),
    ),
    mayNotImport(['server/**'], REACT, direction(folders('src', 'console'))),
    mayNotImport(
      ['console/**'],
      NODE,
      direction(folders('server', 'src/store', 'src/api', 'src/db')),
    ),
    layer('screens', ...DATA),
    layer('components', 'screens', 'store', ...DATA),
    layer('store', 'screens', 'components'),
    layer('api', 'screens', 'components', 'store', 'db'),
    layer('db', 'screens', 'components', 'store', 'api'),
    layer('device', 'screens', 'components', 'store', 'api', 'db'),
    layer(
      '{theme,i18n,utils,config}',
      'screens',
      'components',
      'store',
      ...DATA,
    ),
  ],
};
