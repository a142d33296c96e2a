const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const PHONE_FILES = ['index.ts', 'app/**', 'src/**', 'contract/**'];

/** From the top down. A layer imports only the layers below it. */
const LAYERS = [
  ['./app'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/services'],
  ['./src/geomagnetism'],
  ['./src/types', './src/utils', './src/constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots']),
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: LAYERS.flat(), from: './src/platform' },
            {
              target: ['./index.ts', './app', './src', './contract', './server'],
              from: ['./dev', './test', './bench'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/services/**', 'src/geomagnetism/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'jotai'] },
  },
  {
    // The `lib` setting in tsconfig.json rejects the other APIs that Hermes lacks.
    files: PHONE_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'structuredClone'],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { object: 'globalThis', property: 'crypto', message: 'Hermes lacks it.' },
        { property: 'formatRange', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes on iOS lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='signDisplay']", message: 'Hermes on iOS lacks it.' },
      ],
    },
  },
]);
