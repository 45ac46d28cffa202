import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Radius, Spacing, useColors, useTint, type Tone} from '../../../theme';
import {Row} from './Stack';
import {Text} from './Text';

interface StatusTagProps {
  tone: Tone;
  label: string;
}

export const StatusTag = memo(({tone, label}: StatusTagProps) => {
  const colors = useColors();
  const tint = useTint(tone);
  // The outer row keeps the tag from stretching across a column.
  return (
    <Row>
      <Row gap="xs" style={[styles.tag, tint]}>
        <View style={[styles.dot, {backgroundColor: colors[tone]}]} />
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.full,
  },
  dot: {width: 6, height: 6, borderRadius: Radius.full},
});
