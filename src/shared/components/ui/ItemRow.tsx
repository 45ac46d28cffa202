import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Spacing} from '../../../theme';
import {preventBreaksInFacts} from '../../utils/text';
import {Row, Stack} from './Stack';
import {Text} from './Text';

const BADGE_SIZE = 44;
const MIN_TEXT_WIDTH = 110;
/** Below this window width, at a font scale of 1, `trailing` always goes under the text. */
const NARROW_WIDTH = 360;

interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** A badge, avatar or thumbnail. */
  leading?: ReactNode;
  /** Stacked at the end of the row, or under the text when both do not fit. */
  trailing?: ReactNode;
}

/** The usual content of a card in a list. */
export function ItemRow({title, subtitle, leading, trailing}: ItemRowProps) {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const textWidth = isNarrow ? '100%' : MIN_TEXT_WIDTH * fontScale;
  return (
    <Row>
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <Row fill wrap gap="sm">
        <View style={[styles.text, {flexBasis: textWidth}]}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && <Text variant="caption">{preventBreaksInFacts(subtitle)}</Text>}
        </View>
        {!!trailing && (
          <Stack gap="xs" align="flex-end" style={[styles.trailing, isNarrow && styles.horizontal]}>
            {trailing}
          </Stack>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  leading: {alignSelf: 'flex-start', justifyContent: 'center', minHeight: BADGE_SIZE},
  // With `flexShrink` too, Yoga ignores the `flexBasis` of a sole flexible child and never wraps.
  text: {flexGrow: 1, maxWidth: '100%'},
  trailing: {maxWidth: '100%'},
  horizontal: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.sm},
});
