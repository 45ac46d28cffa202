require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock never calls `onDismiss`, which iOS does after `visible` becomes false.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      const isIos = require('react-native').Platform.OS === 'ios';
      if (isIos && previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return {__esModule: true, default: Modal};
});

// react-native-modal still calls InteractionManager, which would warn in every test file.
const {warn} = console;
console.warn = (...words) => {
  if (!String(words[0]).startsWith('InteractionManager has been deprecated')) {
    warn(...words);
  }
};
