// These packages give React Native ES modules or JSX.
const UNTRANSPILED = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,src,test}/**/*.test.ts'],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      setupFiles: ['<rootDir>/test/setup/phone.js'],
      transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
    },
  ],
};
