const {readdirSync} = require('node:fs');
const path = require('node:path');

// A layer may import the layers after it, never the ones before it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['containers'],
  ['hooks', 'components'],
  ['context'],
  ['services'],
  ['store', 'api'],
  ['domain', 'theme', 'i18n', 'assets', 'platform/types.ts'],
];
const LEAF_FILES = {navigation: ['./types.ts'], api: ['./types.ts', './schema.d.ts']};

const layerZones = LAYERS.slice(0, -1).flatMap((layer, index) =>
  layer.map(directory => ({
    from: `./src/${directory}`,
    except: LEAF_FILES[directory] ?? [],
    target: LAYERS.slice(index + 1)
      .flat()
      .map(lowerDirectory => `./src/${lowerDirectory}`),
  })),
);

const featureZones = readdirSync(path.join(__dirname, 'src/screens')).map(feature => ({
  target: `./src/screens/${feature}`,
  from: './src/screens',
  except: [`./${feature}`],
}));

const entryPointZones = [
  {target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test', './e2e']},
  {target: ['./src/!(platform)/**', './App.tsx'], from: './src/platform/native'},
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'src/api/schema.d.ts'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.d.ts', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: [...layerZones, ...featureZones, ...entryPointZones]},
    ],
    'import/no-duplicates': 'error',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: ['dev/preview/*'], rules: {'no-alert': 'off'}},
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true, es2022: true},
    },
  ],
};
