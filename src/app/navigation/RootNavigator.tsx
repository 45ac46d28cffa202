import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {AwaitingAccessScreen, RequiredPasswordChangeScreen} from '../../features/auth';
import {SyncBannerProvider} from '../../features/sync';
import {FinalPdfWorker} from '../../features/timesheets';
import {UnavailableScreen} from '../../shared/components';
import {useAccount} from '../../store';
import {useColors, useScheme} from '../../theme';
import {RoleTabs} from './RoleTabs';
import {canOpenRoute, getNavigationKey, type RouteName} from './routeAccess';
import {SCREENS} from './screens';
import {renderScreenLayout} from './ScreenStoreProvider';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const {action: primary, page: background, card, text, divider: border} = useColors();
  return useMemo(
    () => ({...base, colors: {...base.colors, primary, background, card, text, border}}),
    [base, primary, background, card, text, border],
  );
}

function RootScreen() {
  const {role, mustChangePassword} = useAccount();
  if (mustChangePassword) {
    return <RequiredPasswordChangeScreen />;
  }
  return role === 'none' ? <AwaitingAccessScreen /> : <RoleTabs />;
}

/** Every screen can be pushed, so a tab's list also opens from Home with a filter of its own. */
export function RootNavigator() {
  const account = useAccount();
  return (
    <SyncBannerProvider>
      <FinalPdfWorker />
      <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={RootScreen} />
          {Object.entries(SCREENS).map(([name, component]) => {
            const isAllowed = canOpenRoute(account, name as RouteName);
            return (
              <Stack.Screen
                key={name}
                name={name}
                component={isAllowed ? component : UnavailableScreen}
                layout={renderScreenLayout}
                navigationKey={getNavigationKey(account, name as RouteName)}
              />
            );
          })}
        </Stack.Navigator>
      </NavigationContainer>
    </SyncBannerProvider>
  );
}
