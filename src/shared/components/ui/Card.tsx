import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Radius, Shadows, Spacing, themedStyles} from '../../../theme';
import {gapStyles} from './Stack';

interface CardProps {
  children: ReactNode;
  gap?: keyof typeof Spacing;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({gap = 'md', onPress, style, ...props}: CardProps) {
  const styles = useStyles();
  const card = [styles.card, gapStyles[gap], style];
  if (!onPress) {
    return <View style={card} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [card, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    card: {
      ...Shadows.card,
      padding: Spacing.lg,
      borderRadius: Radius.card,
      backgroundColor: colors.card,
    },
    pressed: {backgroundColor: colors.pressed},
  }),
);
