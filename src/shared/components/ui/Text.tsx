import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {Typography, useColors, type TextTone} from '../../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof Typography;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Makes it a heading that screen readers can jump to. */
  level?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'text',
  align,
  level,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[styles.text, Typography[variant], {color: colors[tone], textAlign: align}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Wraps in a row instead of pushing its neighbours out.
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
});
