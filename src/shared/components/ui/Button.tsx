import {createContext, useContext, type PropsWithChildren} from 'react';
import {ActivityIndicator, Pressable, StyleSheet} from 'react-native';
import {Radius, Size, Spacing, themedStyles, useColors} from '../../../theme';
import {useGuardedPress} from '../../hooks/useGuardedPress';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';
import type {Action} from './types';

const LABEL_TONES = {
  primary: 'onAction',
  outline: 'action',
  quiet: 'action',
  danger: 'refused',
  destructive: 'onAction',
} as const;

interface ButtonProps extends Action {
  /** `danger` offers something that can't be undone; `destructive` confirms it. */
  variant?: keyof typeof LABEL_TONES;
  disabled?: boolean;
  /** Shows the spinner for an action started elsewhere, such as by the keyboard's submit key. */
  busy?: boolean;
  /** For when the visible label needs its surroundings to make sense. */
  'aria-label'?: string;
}

const InButtonRow = createContext(false);

/** Return the promise from `onPress`: the button then shows that it is busy and ignores taps. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  disabled,
  busy,
  'aria-label': accessibleLabel = label,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isInRow = useContext(InButtonRow);
  const {press, isBusy: isPressPending, isLocked} = useGuardedPress(onPress);
  const isBusy = busy || isPressPending;
  const tone = disabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy || isLocked}
      onPress={press}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        isInRow && styles.inRow,
        disabled && variant !== 'quiet' && styles.disabled,
        pressed && styles.pressed,
      ]}>
      <Row gap="sm" justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon inline name={icon} size={20} tone={tone} />}
        <Text variant="strong" tone={tone} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[tone]} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

/** Buttons share a line two at a time, and take a line each when their labels need it. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <InButtonRow value>
      <Row wrap align="stretch">
        {children}
      </Row>
    </InButtonRow>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: Size.touch,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: Spacing.lg,
      paddingVertical: Spacing.sm,
      borderRadius: Radius.control,
    },
    primary: {backgroundColor: colors.action},
    outline: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.action},
    quiet: {paddingHorizontal: Spacing.md},
    danger: {backgroundColor: colors.card, borderWidth: 1, borderColor: colors.refused},
    destructive: {backgroundColor: colors.refused},
    inRow: {flexGrow: 1, minWidth: '46%', paddingHorizontal: Spacing.sm},
    disabled: {backgroundColor: colors.neutralTint, borderColor: colors.neutralTint},
    pressed: {opacity: 0.7},
    hidden: {opacity: 0},
  }),
);
