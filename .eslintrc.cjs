const { readFileSync } = require('node:fs');

const featureOrder = [
  ...readFileSync(`${__dirname}/server/src/features/index.ts`, 'utf8').matchAll(/^ {2}(\w+),$/gm),
].map(([, name]) => name);

const forbidImports = (files, ...patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const notTheApp = { group: ['**/app/src/**'], message: 'The server never imports the app.' };

module.exports = {
  root: true,
  extends: ['@react-native'],
  env: { es2022: true, node: true },
  parserOptions: { ecmaVersion: 2022, requireConfigFile: false },
  ignorePatterns: ['dist', 'app/build', 'app/android', 'app/ios', '!.eslintrc.cjs'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['*.test.*', 'server/test/**', 'app/test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'off',
        '@typescript-eslint/no-non-null-assertion': 'off',
        '@typescript-eslint/explicit-function-return-type': 'off',
      },
    },
    forbidImports(['core/**'], {
      group: ['node:*', '**/server/**', '**/app/**'],
      message: 'core has no I/O and imports neither side.',
    }),
    forbidImports(['app/src/**'], {
      group: ['**/server/**'],
      message: 'The app never imports the server.',
    }),
    forbidImports(['server/src/**'], notTheApp),
    ...featureOrder.map((feature, position) =>
      forbidImports([`server/src/features/${feature}/**`], notTheApp, {
        group: featureOrder
          .flatMap((other, index) => (index > position ? [other] : [`${other}/*`]))
          .flatMap(path => [`../${path}`, `../../${path}`]),
        message: 'A feature imports only earlier features, through their index.',
      }),
    ),
  ],
};
