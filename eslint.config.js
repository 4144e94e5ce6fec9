const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidImports(targetLayers, forbiddenLayers) {
  const toPath = (layer) => `./src/${layer}`;
  return { target: targetLayers.map(toPath), from: forbiddenLayers.map(toPath) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'coverage', 'functions/lib', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test'] },
            forbidImports(['store', 'sync', 'services', 'components'], ['features', 'navigation']),
            forbidImports(
              ['domain', 'theme'],
              ['features', 'navigation', 'store', 'sync', 'services', 'components'],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'zustand*', 'firebase*', '@react*'] },
      ],
    },
  },
]);
