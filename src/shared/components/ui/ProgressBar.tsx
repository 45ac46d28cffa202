import {StyleSheet, View} from 'react-native';
import {Radius, themedStyles} from '../../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({label, fraction}: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction || 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    track: {alignSelf: 'stretch', borderRadius: Radius.bar, backgroundColor: colors.divider},
    done: {height: 6, borderRadius: Radius.bar, backgroundColor: colors.action},
  }),
);
