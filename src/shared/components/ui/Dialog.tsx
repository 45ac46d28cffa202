import type {ReactNode} from 'react';
import {Keyboard, KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Radius, Shadows, Size, Spacing, themedStyles, useColors} from '../../../theme';
import {ButtonRow} from './Button';
import {Text} from './Text';
import {useModalQueue} from './useModalQueue';

const FADE_MS = 140;

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** Buttons, which stay in view while the content scrolls. */
  actions: ReactNode;
  /** Shows it as a bottom sheet, which a tap on the backdrop cancels. */
  sheet?: boolean;
  onCancel(): void;
  onOpened?(): void;
  /** Called after the dismissal, when iOS can present another modal. */
  onClosed?(): void;
}

export function Dialog({
  isOpen,
  title,
  message,
  children,
  actions,
  sheet,
  onCancel,
  onOpened,
  onClosed,
}: DialogProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {width, height} = useSafeAreaFrame();
  const {isVisible, leaveQueue} = useModalQueue(isOpen);

  function handleClosed() {
    leaveQueue();
    onClosed?.();
  }

  // `onModalHide` fires before iOS has dismissed the view controller. Android has no `onDismiss`.
  const closeProps =
    Platform.OS === 'ios' ? {onDismiss: handleClosed} : {onModalHide: handleClosed};

  return (
    <Modal
      isVisible={isVisible}
      role="group"
      aria-label={title}
      animationIn={sheet ? 'fadeInUp' : 'fadeIn'}
      animationOut={sheet ? 'fadeOutDown' : 'fadeOut'}
      animationInTiming={FADE_MS}
      animationOutTiming={FADE_MS}
      backdropTransitionInTiming={FADE_MS}
      backdropTransitionOutTiming={FADE_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      onBackButtonPress={onCancel}
      // The second half of a double tap lands on the backdrop, and must not answer a question.
      onBackdropPress={sheet ? onCancel : undefined}
      // The `KeyboardAvoidingView` below does not detect a keyboard that is already open.
      onModalWillShow={() => Keyboard.dismiss()}
      onModalShow={() => onOpened?.()}
      {...closeProps}
      style={styles.modal}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, sheet && styles.bottomAligned]}>
        <View
          onAccessibilityEscape={onCancel}
          style={[
            styles.dialog,
            {marginTop: insets.top + Spacing.lg, marginBottom: insets.bottom + Spacing.lg},
          ]}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {!!message && <Text tone="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ButtonRow>{actions}</ButtonRow>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    modal: {margin: 0},
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: Spacing.lg,
      pointerEvents: 'box-none',
    },
    bottomAligned: {justifyContent: 'flex-end'},
    dialog: {
      ...Shadows.floating,
      flexShrink: 1,
      width: '100%',
      maxWidth: Size.dialog,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: Radius.dialog,
      backgroundColor: colors.card,
    },
    scroller: {borderRadius: Radius.dialog},
    content: {gap: Spacing.md, padding: Spacing.xl, paddingBottom: Spacing.sm},
    actions: {padding: Spacing.xl, paddingTop: Spacing.md},
  }),
);
