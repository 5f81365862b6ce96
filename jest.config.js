const shippedAsModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@sentry',
  '@reduxjs',
  'react-redux',
  'immer',
  'color[^/]*',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/browser/'],
      setupFiles: ['<rootDir>/__tests__/support/nativeModules.js'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${shippedAsModules.join('|')})/)`,
      ],
    },
    {
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/browser/**/*.test.js'],
    },
  ],
};
