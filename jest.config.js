// Jest covers everything below the screens; e2e/ covers the screens in a browser.
const ES_MODULES = [
  'cmu-pronouncing-dictionary',
  'd3-path',
  'd3-shape',
  'env-paths',
  'is-safe-filename',
  'n2words',
  'ohash',
  'p-limit',
  'uuid',
  'yocto-queue',
];

module.exports = {
  testEnvironment: 'node',
  roots: ['scripts', 'src', 'desktop', 'dev'],
  testMatch: ['**/__tests__/*.test.ts'],
  testTimeout: 120_000,
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};
