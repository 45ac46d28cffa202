import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses a button once it takes presses: after an async one it ignores them for a moment. */
export async function tap(name: string | RegExp) {
  const button = await screen.findByRole('button', {name, disabled: false}, {timeout: 5000});
  await act(async () => fireEvent.press(button));
}
