import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Radius, Size, Spacing, themedStyles} from '../../../theme';
import {memoGeneric} from '../memoGeneric';
import {Text} from './Text';
import type {ChoiceProps} from './types';

/** The part of a chip's touch target that lies outside its outline, above and below. */
const SLOP = 6;

interface ChipsProps<Value extends string> extends ChoiceProps<Value> {
  /** Shows every chip at once. Otherwise one line scrolls out to the screen's edges. */
  wrap?: boolean;
}

function ChipsBase<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipsProps<Value>) {
  const styles = useStyles();
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wrap ? styles.wrapped : styles.line]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            {({pressed}) => (
              <View style={[styles.chip, pressed && styles.pressed, isSelected && styles.selected]}>
                <Text variant="tag" tone={isSelected ? 'onInverse' : 'text'} align="center">
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
  return wrap ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

export const Chips = memoGeneric(ChipsBase);

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -Spacing.lg, marginVertical: -SLOP},
    group: {flexDirection: 'row', columnGap: SLOP},
    line: {paddingHorizontal: Spacing.lg},
    wrapped: {flexWrap: 'wrap', marginVertical: -Spacing.xs},
    target: {flexShrink: 1, paddingVertical: SLOP},
    chip: {
      minHeight: Size.touch - 2 * SLOP,
      minWidth: Size.touch,
      justifyContent: 'center',
      paddingHorizontal: Spacing.md,
      paddingVertical: Spacing.xs,
      borderRadius: Radius.full,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    pressed: {backgroundColor: colors.pressed},
    selected: {borderColor: colors.inverse, backgroundColor: colors.inverse},
  }),
);
