import {StyleSheet, View} from 'react-native';
import {Radius, themedStyles} from '../../../theme';

const HEIGHT = 48;

interface BarChartProps {
  /** Says in words what the bars show. */
  label: string;
  values: readonly number[];
}

/** A zero keeps its place as a grey stub, so that a gap is plain to see. */
export function BarChart({label, values}: BarChartProps) {
  const styles = useStyles();
  const peak = Math.max(...values);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[styles.bar, value > 0 ? {height: (value / peak) * HEIGHT} : styles.zero]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    chart: {height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3},
    bar: {
      flex: 1,
      maxWidth: HEIGHT,
      minHeight: 3,
      borderRadius: Radius.bar,
      backgroundColor: colors.action,
    },
    zero: {backgroundColor: colors.divider},
  }),
);
