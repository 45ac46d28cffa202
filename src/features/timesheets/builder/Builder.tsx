import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo} from 'react';
import {EntriesStep} from './EntriesStep';
import {EntryEditor} from './EntryEditor';
import {PeriodStep} from './PeriodStep';
import type {BuilderRoutes} from './routes';
import {BuilderContext, useBuilderState, type BuilderOptions} from './useBuilder';

const Stack = createNativeStackNavigator<BuilderRoutes>();

/** The steps are a nested stack, so the back button and swipe-back go to the previous step. */
export const Builder = memo((options: BuilderOptions) => {
  const builder = useBuilderState(options);
  const {period} = builder;
  return (
    <BuilderContext value={builder}>
      <Stack.Navigator
        initialRouteName={options.initialSheet ? 'Entries' : 'Period'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Period" component={PeriodStep} />
        <Stack.Screen name="Entries">
          {() => period && <EntriesStep period={period} />}
        </Stack.Screen>
        <Stack.Screen name="Entry">
          {({route}) => period && <EntryEditor period={period} index={route.params.index} />}
        </Stack.Screen>
      </Stack.Navigator>
    </BuilderContext>
  );
});
