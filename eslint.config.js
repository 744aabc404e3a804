const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const NEVER_SHIPPED = ['~/**', '**/dev/**', '**/test/**', '**/scripts/**'];
const PLATFORM = ['react-native', 'react-native-*', 'expo', 'expo-*', 'zustand'];

/** Keeps a part of the app from importing the layers above or beside it. */
function boundary(files, layers, packages = []) {
  const patterns = [...NEVER_SHIPPED, ...layers.map((layer) => `@/${layer}/**`), ...packages];
  const climbing = { group: ['../*'], message: 'Use @/ so that the layer is plain to see.' };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns }, climbing] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'coverage/**'] },
  expo,
  prettier,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', { object: 'process', property: 'env' }],
      'no-restricted-syntax': ['error', "BinaryExpression > Literal[value='web']"],
    },
  },
  boundary(['index.tsx'], []),
  boundary(['src/**/*.{ts,tsx}'], ['infrastructure']),
  boundary(['src/features/**'], ['infrastructure', 'app']),
  boundary(['src/state/**'], ['infrastructure', 'app', 'features', 'components']),
  boundary(['src/{components,strings,theme}/**'], ['infrastructure', 'app', 'features', 'state']),
  boundary(['src/infrastructure/**'], ['app', 'features', 'components', 'state']),
  boundary(
    ['src/domain/**'],
    ['infrastructure', 'app', 'features', 'components', 'state', 'strings', 'theme'],
    PLATFORM,
  ),
]);
