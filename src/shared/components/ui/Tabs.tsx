import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Radius, Size, Spacing, themedStyles} from '../../../theme';
import {MaxFontScale} from './maxFontScale';
import {Text} from './Text';
import type {ChoiceProps} from './types';

/** At a font scale of 1, including a share of the screen's margins. */
const MIN_TAB_WIDTH = 75;

/** Segments that switch what the screen shows below them. */
export function Tabs<Value extends string>({label, options, value, onChange}: ChoiceProps<Value>) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const fitsOneRow =
    width >= options.length * MIN_TAB_WIDTH * Math.min(fontScale, MaxFontScale.header);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(tab => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={({pressed}) => [
            styles.tab,
            !fitsOneRow && styles.halfWidth,
            (pressed || tab.value === value) && styles.raised,
          ]}>
          <Text
            variant="captionStrong"
            tone={tab.value === value ? 'action' : 'neutral'}
            align="center"
            maxFontSizeMultiplier={MaxFontScale.header}>
            {tab.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: Radius.card,
      backgroundColor: colors.neutralTint,
    },
    tab: {
      flexGrow: 1,
      minHeight: Size.touch,
      justifyContent: 'center',
      borderRadius: Radius.card,
      borderWidth: Spacing.xs,
      borderColor: colors.neutralTint,
    },
    halfWidth: {flexBasis: '50%'},
    raised: {backgroundColor: colors.card},
  }),
);
