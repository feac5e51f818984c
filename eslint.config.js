const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { readdirSync } = require('node:fs');

/** Each layer imports only from itself and from the layers before it. */
const LAYERS = ['domain', 'lib', 'services', 'store', 'components', 'features', 'navigation'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
  message: `Imports follow the layer order: ${LAYERS.toReversed().join(' → ')}.`,
}));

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
