import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, UnavailableScreen, type IconName} from '../../shared/components';
import {useIsWide} from '../../shared/hooks/useIsWide';
import {useAccount} from '../../store';
import {Fonts, Spacing, Typography, useColors} from '../../theme';
import {SCREENS, TAB_ICONS, tabsFor} from './screens';

const BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator();

const iconFor =
  (name: IconName) =>
  ({focused}: {focused: boolean}) => (
    <Icon name={name} size={24} tone={focused ? 'action' : 'secondary'} />
  );

/** A bar on a phone, and a rail on a wide screen. */
export function RoleTabs() {
  const {t} = useTranslation('app');
  const {role} = useAccount();
  const colors = useColors();
  const isWide = useIsWide();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.secondary,
        tabBarActiveBackgroundColor: isWide ? colors.actionTint : undefined,
        tabBarStyle: isWide ? styles.rail : {height: BAR_HEIGHT + bottom},
        tabBarLabelStyle: isWide ? Typography.strong : styles.label,
        tabBarAllowFontScaling: isWide,
      }}>
      {tabsFor(role).map(name => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          component={SCREENS[name] ?? UnavailableScreen}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: iconFor(TAB_ICONS[name]),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  rail: {width: 220, minWidth: 220, paddingTop: Spacing.lg},
  // "Timesheets" must fit a fifth of the narrowest phone.
  label: {fontFamily: Fonts.semiBold, fontSize: 11, lineHeight: 16, maxWidth: 80, flexShrink: 0},
});
