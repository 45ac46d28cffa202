import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {SyncBannerProvider} from '../../features/sync';
import {useColors, useScheme} from '../../theme';
import {RoleTabs} from './RoleTabs';
import {SCREENS} from './screens';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const {action: primary, page: background, card, text, divider: border} = useColors();
  return useMemo(
    () => ({...base, colors: {...base.colors, primary, background, card, text, border}}),
    [base, primary, background, card, text, border],
  );
}

/** Every screen can be pushed, so a tab's list also opens from Home with a filter of its own. */
export function RootNavigator() {
  return (
    <SyncBannerProvider>
      <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={RoleTabs} />
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </SyncBannerProvider>
  );
}
