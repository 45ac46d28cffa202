import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {z} from 'zod';
import {Button, DialogProvider, Form, Screen, TextField, useLeaveGuard} from '..';
import {tap} from '../../../../test/setup/tap';
import {ruleResolver} from '../../utils';

const Routes = createNativeStackNavigator();
const required = z.string().min(1, 'Fill this in.');
const resolver = ruleResolver(z.object({code: required, name: required, client: required}));

function Editor({navigation}) {
  const {control, handleSubmit, formState} = useForm({
    resolver,
    defaultValues: {code: '', name: '', client: ''},
  });
  const leave = useLeaveGuard(formState.isDirty);
  return (
    <Screen title="New project">
      <Form control={control}>
        <TextField control={control} name="code" label="Code" />
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="client" label="Client" />
        <Button label="Save" onPress={handleSubmit(() => leave(navigation.goBack))} />
      </Form>
    </Screen>
  );
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

async function goBackAnd(answer) {
  await tap('Back');
  await tap(answer);
  await waitForElementToBeRemoved(() => screen.queryByText('Discard your changes?'));
}

beforeEach(async () => {
  render(
    <DialogProvider>
      <NavigationContainer initialState={{routes: [{name: 'List'}, {name: 'Editor'}]}}>
        <Routes.Navigator screenOptions={{headerShown: false}}>
          <Routes.Screen name="List" component={View} />
          <Routes.Screen name="Editor" component={Editor} />
        </Routes.Navigator>
      </NavigationContainer>
    </DialogProvider>,
  );
  await type('Code', 'MS-001');
});

test('a failed save shows every error and focuses the first', async () => {
  await tap('Save');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Name');
});

test('unsaved edits are dropped only on request', async () => {
  await goBackAnd('Keep editing');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('MS-001');

  await goBackAnd('Discard');
  expect(screen.queryByText('New project')).toBeNull();
});

test('a save leaves without a question', async () => {
  await type('Name', 'Harbour approach');
  await type('Client', 'Port authority');
  await tap('Save');
  expect(screen.queryByText('New project')).toBeNull();
});
