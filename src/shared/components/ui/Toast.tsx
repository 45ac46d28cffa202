import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Radius, Shadows, Size, Spacing, themedStyles} from '../../../theme';
import {announceText} from '../../hooks/useAnnouncement';
import {Text} from './Text';

const SHOWN_MS = 4000;

const ShowContext = createContext<((text: string) => void) | null>(null);
const TextContext = createContext<string | undefined>(undefined);

/** Holds the toast above the navigator, so that it outlives the screen that raised it. */
export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<{text: string}>();
  const show = useCallback((text: string) => setToast({text}), []);

  useEffect(() => {
    if (toast) {
      announceText(toast.text);
      const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowContext value={show}>
      <TextContext value={toast?.text}>{children}</TextContext>
    </ShowContext>
  );
}

/** Gives a function that briefly confirms something. A failure needs a message that stays. */
export function useToast() {
  const show = useContext(ShowContext);
  if (!show) {
    throw new Error('useToast needs a ToastProvider above it.');
  }
  return show;
}

/** Draws the toast at the foot of a screen's body, clear of its bars. Taps pass through it. */
export function ToastOutlet() {
  const styles = useStyles();
  const text = useContext(TextContext);
  return (
    <View role="status" style={styles.outlet}>
      {!!text && (
        <View style={styles.toast}>
          <Text variant="label" tone="onInverse">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    outlet: {
      position: 'absolute',
      left: Spacing.lg,
      right: Spacing.lg,
      bottom: Spacing.md,
      flexDirection: 'row',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    toast: {
      ...Shadows.floating,
      flexShrink: 1,
      maxWidth: Size.dialog,
      paddingHorizontal: Spacing.lg,
      paddingVertical: Spacing.md,
      borderRadius: Radius.control,
      backgroundColor: colors.inverse,
    },
  }),
);
