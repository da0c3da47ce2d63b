const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@noble',
  '@scure',
  'async-mutex',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'dev', 'tests'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
