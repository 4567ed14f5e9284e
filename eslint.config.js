const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const MODULES_DIRECTORY = 'server/src/modules';
const APP = ['app', 'src'];
const TOOLING = ['dev', 'tests', 'bench', 'scripts'];

const layerZones = [
  { target: 'domain', from: ['contracts', 'server', ...APP, ...TOOLING] },
  { target: 'contracts', from: ['server', ...APP, ...TOOLING] },
  { target: 'server', from: [...APP, ...TOOLING] },
  { target: APP, from: ['server', ...TOOLING] },
].map((zone) => ({ ...zone, message: 'Imports run one way: app and server, contracts, domain.' }));

const moduleNames = readdirSync(path.resolve(MODULES_DIRECTORY));
const moduleZones = moduleNames.map((name) => ({
  target: [
    ...moduleNames
      .filter((other) => other !== name)
      .map((other) => `${MODULES_DIRECTORY}/${other}`),
    'server/src/storefront',
  ],
  from: `${MODULES_DIRECTORY}/${name}`,
  except: ['./index.ts'],
  message: 'Import another server module only through its index.ts.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '.expo', '.cache']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...moduleZones] }],
      // tsc already checks these, and each one parses every imported file again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message:
            'A string outside a text component crashes React Native, though a browser renders it.',
        },
        {
          selector: 'JSXAttribute[name.name="selectTextOnFocus"]',
          message: 'In a browser, selectTextOnFocus can drop typed keys. Use selectOnFocusProps.',
        },
      ],
    },
  },
  {
    // Neither tsc nor a test loads the benchmarks, so only this finds a renamed import.
    files: ['bench/**/*.ts'],
    rules: { 'import/named': 'error' },
  },
  {
    files: ['server/**/*.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
]);
