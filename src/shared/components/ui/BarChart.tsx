import {StyleSheet, View} from 'react-native';
import {Radius, Spacing, themedStyles, Typography} from '../../../theme';
import {Text} from './Text';

const MAX_BAR_HEIGHT = 48;
const MAX_BAR_WIDTH = 28;
const MAX_TICK_COUNT = 11;

interface BarChartProps {
  /** The accessible description of `values`. */
  label: string;
  values: readonly number[];
  /** One per value, of up to two characters. A long series shows them at regular intervals. */
  tickLabels: readonly string[];
}

/** A zero value is drawn as a grey stub, so that gaps stay visible. */
export function BarChart({label, values, tickLabels}: BarChartProps) {
  const styles = useStyles();
  const maxValue = Math.max(...values);
  const tickInterval = Math.ceil(values.length / MAX_TICK_COUNT);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {values.map((value, index) => (
        <View key={index} style={styles.column}>
          <View
            style={[
              styles.bar,
              value > 0 ? {height: (value / maxValue) * MAX_BAR_HEIGHT} : styles.zero,
            ]}
          />
          {index % tickInterval === 0 && (
            <Text variant="caption" align="center" allowFontScaling={false} style={styles.tick}>
              {tickLabels[index]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    chart: {flexDirection: 'row', alignItems: 'flex-end', gap: 3},
    column: {
      flex: 1,
      alignItems: 'center',
      paddingBottom: Typography.caption.lineHeight + Spacing.xs,
    },
    bar: {
      width: '100%',
      maxWidth: MAX_BAR_WIDTH,
      minHeight: 3,
      borderRadius: Radius.bar,
      backgroundColor: colors.action,
    },
    zero: {backgroundColor: colors.divider},
    // A label can be wider than its column.
    tick: {position: 'absolute', bottom: 0, width: MAX_BAR_WIDTH, maxWidth: MAX_BAR_WIDTH},
  }),
);
