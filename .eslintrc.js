const forbid = (...groups) => ({
  'no-restricted-imports': ['error', { patterns: groups }],
});

const NOT_ON_PHONES = {
  group: ['**/dev/**', '**/desktop/**', 'node:*'],
  message: 'The phone app holds nothing from dev/, desktop/ or Node.',
};
const ADAPTERS = {
  group: ['**/platform/phone', '**/platform/phone/**'],
  message: 'Only an entry point imports an adapter.',
};
const REACT = {
  group: [
    'react',
    'react-native',
    'react-native-*',
    'react-i18next',
    '**/ui/**',
    '**/theme/**',
  ],
  message: 'The command line runs this code too, with no React.',
};
const SERVICES = {
  group: [
    '**/platform/**',
    '**/storage/**',
    '**/generation/**',
    '**/writing/**',
    '**/photo/**',
  ],
  message: 'Imports point one way: screens, then services, then music/.',
};
const MUSIC = {
  group: ['**/music/**'],
  message: 'Shared controls know nothing about songs.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'dist/'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  plugins: ['@typescript-eslint'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/__tests__/**', 'e2e/**', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 2022, sourceType: 'module' },
    },
    ...[
      [['App.tsx', 'src/**'], []],
      [['src/{generation,storage,writing}/**'], [REACT]],
      [['src/music/**'], [REACT, SERVICES]],
      [['src/{ui,theme,motion}/**'], [SERVICES, MUSIC]],
    ].map(([files, groups]) => ({
      files,
      excludedFiles: ['**/__tests__/**'],
      rules: forbid(NOT_ON_PHONES, ADAPTERS, ...groups),
    })),
  ],
};
