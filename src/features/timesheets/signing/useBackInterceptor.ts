import {usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useAppNavigation} from '../../../shared/navigation';

/**
 * While `isEnabled`, calls `onBack` instead of closing the screen, also for Android's back button.
 * Returns a function whose `navigate` callback is not intercepted.
 */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void) {
  const navigation = useAppNavigation();
  const isExiting = useRef(false);

  usePreventRemove(isEnabled, ({data}) => {
    if (isExiting.current) {
      navigation.dispatch(data.action);
    } else {
      onBack();
    }
  });

  return function exitScreen(navigate: () => void) {
    isExiting.current = true;
    navigate();
  };
}
