const os = require('node:os');

// These packages give React Native ES modules or JSX.
const UNTRANSPILED = [
  '@?react-native[^/]*',
  '@dr.pogodin',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const phone = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/setup/phone.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
};

/** The adapters in src/native, with each platform's own modules and the libraries' JavaScript. */
const nativeOn = (platform, other) => ({
  ...phone,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/test/native/*.test.tsx', `!**/*.${other}.test.tsx`],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/nativeModules.js'],
});

module.exports = {
  // With a cold cache, a file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  // The default leaves one core unused, and the server tests mostly wait for I/O.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,src,test}/**/*.test.ts'],
    },
    {
      ...phone,
      testPathIgnorePatterns: ['/test/native/'],
      fakeTimers: {
        enableGlobally: true,
        // Local noon, so that today's date is the same in every time zone.
        now: Date.parse('2026-06-15T12:00:00'),
        // The store and the fake API need the real task queues.
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
    },
    nativeOn('ios', 'android'),
    nativeOn('android', 'ios'),
  ],
};
