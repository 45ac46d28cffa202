import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Radius, Spacing, themedStyles} from '../../../theme';
import {Row} from './Stack';
import {Text} from './Text';

interface StepsProps {
  labels: readonly string[];
  /** Counts from 0. */
  current: number;
}

export function Steps({labels, current}: StepsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  // Nearly equal shares, with slack for the longest label on a small phone.
  const minWidth = `${80 / labels.length}%` as const;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('step', {
        number: current + 1,
        total: labels.length,
        label: labels[current] ?? '',
      })}
      gap="xs">
      {labels.map((label, index) => (
        <View key={label} style={[styles.step, {minWidth}]}>
          <View style={[styles.bar, index <= current && styles.reached]} />
          <Text
            variant={index === current ? 'captionStrong' : 'caption'}
            tone={index === current ? 'action' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    step: {flexGrow: 1, flexShrink: 1, gap: Spacing.xs},
    bar: {height: 4, borderRadius: Radius.bar, backgroundColor: colors.divider},
    reached: {backgroundColor: colors.action},
  }),
);
