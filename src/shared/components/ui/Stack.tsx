import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {Spacing} from '../../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({gap = 'md', align, justify, wrap, fill, style, ...props}: StackProps) {
  const layout = {gap: Spacing[gap], alignItems: align, justifyContent: justify};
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
