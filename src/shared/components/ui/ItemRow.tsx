import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Spacing} from '../../../theme';
import {Row, Stack} from './Stack';
import {Text} from './Text';

const MIN_WORDS_WIDTH = 110;
const CRAMPED_WIDTH = 360;

interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** A badge, avatar or thumbnail. */
  leading?: ReactNode;
  /** Stacked at the end of the row, or under the words when it would squeeze them. */
  trailing?: ReactNode;
}

/** The usual content of a card in a list. */
export function ItemRow({title, subtitle, leading, trailing}: ItemRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const isCramped = width / fontScale < CRAMPED_WIDTH;
  return (
    <Row>
      {leading}
      <Row fill wrap gap="sm">
        <View style={[styles.words, {flexBasis: MIN_WORDS_WIDTH * fontScale}]}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        {!!trailing && (
          <Stack gap="xs" align="flex-end" style={[styles.trailing, isCramped && styles.inLine]}>
            {trailing}
          </Stack>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // With `flexShrink` too, Yoga ignores the `flexBasis` of a sole flexible child and never wraps.
  words: {flexGrow: 1, maxWidth: '100%'},
  trailing: {maxWidth: '100%'},
  inLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.sm},
});
