require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal still calls InteractionManager, which would warn in every test file.
const {warn} = console;
console.warn = (...words) => {
  if (!String(words[0]).startsWith('InteractionManager has been deprecated')) {
    warn(...words);
  }
};
