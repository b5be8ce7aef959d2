const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Top to bottom: a folder imports only from those after it.
const IMPURE_LAYERS = ['phone', 'app', 'components', 'hooks', 'contexts', 'services'];
const PURE_LAYERS = ['drawing', 'format', 'models', 'astronomy', 'constants'];
const LAYERS = [...IMPURE_LAYERS, ...PURE_LAYERS].map((layer) => `./src/${layer}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '**/.expo', '**/generated', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every dependency to find what the type check already finds.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        ...['zod', 'date-fns', '@expo/vector-icons', '@expo-google-fonts/nunito'].map((name) => ({
          name,
          message: 'Import the part you need by its own path; the barrel bloats the bundle.',
        })),
      ],
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['zod', 'date-fns'],
          patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'],
        },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
]);
