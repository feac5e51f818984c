const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** Each layer imports only from itself and from the layers before it. */
const LAYERS = ['domain', 'lib', 'services', 'store', 'components', 'features', 'navigation'];

const DOMAIN_LAYERS = [
  'length',
  'help',
  'codes',
  'stair',
  'project',
  'formats',
  'backup',
  'input',
  'report',
  'fixes',
  'drawing',
  'marking',
  'pdf',
];

function createLayerZones(directory, layers) {
  return layers.slice(0, -1).map((layer, index) => ({
    target: `${directory}/${layer}`,
    from: layers.slice(index + 1).map((laterLayer) => `${directory}/${laterLayer}`),
    message: `Imports follow the layer order: ${layers.toReversed().join(' → ')}.`,
  }));
}

const layerZones = [
  ...createLayerZones('./src', LAYERS),
  ...createLayerZones('./src/domain', DOMAIN_LAYERS),
  {
    target: './src/domain/*.ts',
    from: DOMAIN_LAYERS.map((layer) => `./src/domain/${layer}`),
    message: 'The files at the root of the domain lie below all of its directories.',
  },
];

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features do not import each other. Move shared code to src/components/shared.',
}));

const releaseZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './scripts', './test'],
    message: 'The release must build without dev/, scripts/ and test/.',
  },
  {
    target: [
      './src/App.tsx',
      './src/components',
      './src/features',
      './src/navigation',
      './src/store',
    ],
    from: './src/services/device',
    message: 'Device services reach the app only through the `services` prop of <App>.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...releaseZones] },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The domain layer imports no package.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
