import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Size, Spacing} from '../../../theme';
import {Stack} from '../ui/Stack';

/** Keeps content inside the screen's margins, at a readable width. */
export function Column({style, ...props}: ComponentProps<typeof Stack>) {
  return <Stack style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: Size.readable,
    alignSelf: 'center',
    paddingHorizontal: Spacing.lg,
  },
});
