import {Pressable, StyleSheet, View} from 'react-native';
import {Radius, Size, Spacing, themedStyles} from '../../../theme';
import {Text} from './Text';
import type {ChoiceProps} from './types';

/** Segments that switch what the screen shows below them. */
export function Tabs<Value extends string>({label, options, value, onChange}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(tab => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={({pressed}) => [styles.tab, (pressed || tab.value === value) && styles.raised]}>
          <Text
            variant="captionStrong"
            tone={tab.value === value ? 'action' : 'neutral'}
            align="center">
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
    raised: {backgroundColor: colors.card},
  }),
);
