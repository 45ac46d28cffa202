import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../../shared/components';
import {useIsWide} from '../../shared/hooks/useIsWide';
import {useAccount} from '../../store';
import {Fonts, Spacing, Typography, useColors} from '../../theme';
import {SCREENS, TAB_ICONS, getRoleTabs} from './screens';
import {renderScreenLayout} from './ScreenStoreProvider';
import {TabBar} from './TabBar';

const BAR_HEIGHT = 60;
const RAIL_WIDTH = 220;

const Tab = createBottomTabNavigator();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function renderIcon(name: IconName, isFocused: boolean) {
  return <Icon name={name} size={24} tone={isFocused ? 'action' : 'secondary'} />;
}

/** A bar on a phone, and a rail on a wide screen. */
export function RoleTabs() {
  const {t} = useTranslation('app');
  const {role} = useAccount();
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.secondary,
        tabBarActiveBackgroundColor: isWide ? colors.actionTint : undefined,
        tabBarStyle: isWide
          ? {minWidth: RAIL_WIDTH + insets.left}
          : {height: BAR_HEIGHT + insets.bottom},
        tabBarLabelStyle: isWide ? Typography.strong : styles.label,
        tabBarAllowFontScaling: isWide,
      }}>
      {getRoleTabs(role).map(name => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          component={SCREENS[name]}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({focused}) => renderIcon(TAB_ICONS[name], focused),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    fontFamily: Fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    // At 320 px an item's padding leaves 54 px, which would truncate "Timesheets".
    marginHorizontal: -Spacing.sm,
    maxWidth: 80,
    flexShrink: 0,
  },
});
