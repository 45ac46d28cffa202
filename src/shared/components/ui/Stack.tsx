import mapValues from 'lodash/mapValues';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Spacing} from '../../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  wrap?: boolean;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Stack({gap = 'md', align, justify, wrap, fill, style, ...props}: StackProps) {
  const layout = [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify]];
  return <View style={[layout, wrap && styles.wrap, fill && styles.fill, style]} {...props} />;
}

export function Row({align = 'center', style, ...props}: StackProps) {
  return <Stack align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
});

export const gapStyles = StyleSheet.create(mapValues(Spacing, gap => ({gap})));

const alignStyles = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  center: {alignItems: 'center'},
  'flex-end': {alignItems: 'flex-end'},
  stretch: {alignItems: 'stretch'},
});

const justifyStyles = StyleSheet.create({
  center: {justifyContent: 'center'},
  'space-between': {justifyContent: 'space-between'},
});
