const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Top to bottom. A layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib/features', 'lib/platform', 'lib/i18n', 'engine', 'lib/model'];
const TESTS = ['**/*.test.ts', '**/*.test.tsx'];
const REACT_AND_EXPO = ['react', 'react-*', 'expo', 'expo-*', '@expo/*'];

const layerRules = LAYERS.map((layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['../../*'], message: 'Use the @/ alias.' },
          ...LAYERS.slice(0, index).map((above) => ({
            group: [`@/${above}/*`],
            message: 'Imports run downward only.',
          })),
          index < LAYERS.indexOf('engine')
            ? { group: ['@/engine/*'], allowTypeImports: true, message: 'The engine runs in workers: use callEngine.' }
            : { group: REACT_AND_EXPO, message: 'The engine and the model know neither React nor Expo.' },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(['generated', 'dist', 'android', 'ios', '.expo', 'test-results']),
  expo,
  // tsc resolves imports, platform pairs included, and these rules would parse every dependency again.
  {
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: [...TESTS, 'test/**/*.ts', 'test/**/*.tsx', 'e2e/**/*.ts', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  ...layerRules,
]);
