import {StyleSheet, View} from 'react-native';
import {Mark} from '../shared/components';
import {themedStyles} from '../theme';

/** Continues the native launch screen while storage is read. */
export function Splash() {
  const styles = useStyles();
  return (
    <View style={styles.splash}>
      <Mark size={96} />
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    splash: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.header,
    },
  }),
);
