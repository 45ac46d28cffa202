import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';

const press = () => fireEvent.press(screen.getByRole('button', {name: 'Save'}));
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

test('a slow save shows as busy and ignores taps until it ends', async () => {
  const save = jest.fn(() => new Promise(resolve => setTimeout(resolve, 2000)));
  render(<Button label="Save" onPress={save} />);
  press();
  await wait(1000);
  press();
  expect(screen.getByRole('button')).toBeBusy();
  expect(save).toHaveBeenCalledTimes(1);

  await wait(1000);
  press();
  expect(save).toHaveBeenCalledTimes(2);
});

test('a double tap saves once even when the save ends between the taps', async () => {
  const save = jest.fn(async () => {});
  render(<Button label="Save" onPress={save} />);
  press();
  await wait(200);
  press();
  expect(save).toHaveBeenCalledTimes(1);
});
