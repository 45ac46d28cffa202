import mapValues from 'lodash/mapValues';
import {memo, useContext} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {themedStyles, Typography, type TextTone} from '../../../theme';
import {MaxFontScaleContext} from './maxFontScale';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof Typography;
  tone?: TextTone;
  align?: 'center';
  /** Makes it a heading that screen readers can jump to. */
  level?: 1 | 2;
}

export const Text = memo(
  ({
    variant = 'body',
    tone = variant === 'caption' ? 'secondary' : 'text',
    align,
    level,
    style,
    ...props
  }: TextProps) => {
    const toneStyles = useToneStyles();
    const maxFontScale = useContext(MaxFontScaleContext);
    return (
      <NativeText
        role={level && 'heading'}
        aria-level={level}
        maxFontSizeMultiplier={maxFontScale}
        style={[
          styles.text,
          variantStyles[variant],
          toneStyles[tone],
          align && styles[align],
          style,
        ]}
        {...props}
      />
    );
  },
);

const styles = StyleSheet.create({
  // Wraps inside a row instead of overflowing it.
  text: {flexShrink: 1, minWidth: 0, maxWidth: '100%'},
  center: {textAlign: 'center'},
});

const variantStyles = StyleSheet.create(Typography);

const useToneStyles = themedStyles(colors =>
  StyleSheet.create(mapValues(colors, color => ({color}))),
);
