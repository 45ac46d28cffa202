import {BottomTabBar, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useIsWide} from '../../shared/hooks/useIsWide';
import {themedStyles} from '../../theme';

/** The library's tab bar inside a navigation landmark. */
export function TabBar(props: BottomTabBarProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const {state, insets} = props;
  // Home's status bar has light text, which would be invisible above the rail's light background.
  const hasLightStatusBar = state.routes[state.index]?.name === 'HomeTab';
  return (
    <View role="navigation" style={isWide && styles.rail}>
      <BottomTabBar {...props} />
      {isWide && hasLightStatusBar && (
        <View style={[styles.statusBarBackground, {height: insets.top}]} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    rail: {flexDirection: 'row'},
    statusBarBackground: {position: 'absolute', width: '100%', backgroundColor: colors.header},
  }),
);
