import {createContext, useCallback, useContext, useRef, type ReactNode} from 'react';
import {Platform, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {Spacing} from '../../../theme';
import {Column} from './Column';

/** Room around a revealed field, enough for the error that is about to appear under it. */
const CLEARANCE = 48;

type Reveal = (view: Pick<View, 'measureLayout'> | null) => void;

const RevealContext = createContext<Reveal>(() => {});

/** Gives a function that scrolls the screen just far enough to show a view. */
export function useReveal(): Reveal {
  return useContext(RevealContext);
}

interface ScrollBodyProps {
  centered: boolean;
  children: ReactNode;
}

export function ScrollBody({centered, children}: ScrollBodyProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});

  const reveal = useCallback<Reveal>(view => {
    if (content.current) {
      view?.measureLayout(content.current, (_left, top, _width, height) => {
        const atHead = top - CLEARANCE;
        const atFoot = top + height + CLEARANCE - viewport.current.height;
        const [least, most] = [Math.min(atHead, atFoot), Math.max(atHead, atFoot)];
        scroller.current?.scrollTo({
          y: Math.max(0, least, Math.min(viewport.current.offset, most)),
        });
      });
    }
  }, []);

  function resize(height: number) {
    const hasShrunk = height < viewport.current.height;
    viewport.current.height = height;
    // When the keyboard takes its room, only Android keeps the focused input in view unaided.
    if (hasShrunk && Platform.OS === 'ios') {
      reveal(TextInput.State.currentlyFocusedInput());
    }
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (viewport.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={event => resize(event.nativeEvent.layout.height)}
      contentContainerStyle={centered && styles.centered}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>
          <Column>{children}</Column>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
  content: {paddingTop: Spacing.lg, paddingBottom: Spacing.xxl},
});
