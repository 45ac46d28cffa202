import {useNavigation} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {useWorkspace} from '../../store';

/**
 * Notifies a screen of store changes only while it has the focus, and when it regains it.
 * Navigators keep covered screens mounted, so every save and sync would re-render all of them.
 * `freezeOnBlur` does not cover the screen directly below the focused one.
 */
function ScreenStoreProvider({children}: PropsWithChildren) {
  const {store} = useWorkspace();
  const navigation = useNavigation();

  const screenStore = useMemo(() => {
    const getScope = () => store.getState().stored.cache.scope;

    function subscribe(listener: () => void) {
      const removeFocusListener = navigation.addListener('focus', listener);
      let previousScope = getScope();
      const removeStoreListener = store.subscribe(() => {
        // A swipe-back reveals a covered screen, which must not show records outside a new `scope`.
        if (navigation.isFocused() || getScope() !== previousScope) {
          previousScope = getScope();
          listener();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    }
    return {...store, subscribe};
  }, [store, navigation]);

  return <Provider store={screenStore}>{children}</Provider>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({children}: PropsWithChildren) {
  return <ScreenStoreProvider>{children}</ScreenStoreProvider>;
}
