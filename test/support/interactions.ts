import type {Credentials} from '@leadline/domain';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {FakePhone} from '../fakeDevice';
import {settle} from './store';

const DIALOG_ANIMATION_MS = 500;

export const flushPromises = () => act(settle);

export async function advanceTime(durationMs: number) {
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
    await settle();
  });
}

/** `values` maps each input's label to its text. */
export function fillForm(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Presses the element with `text` once it is enabled. Faster than a role query. */
export async function pressText(text: string | RegExp) {
  await waitFor(() => expect(screen.getByText(text)).toBeEnabled(), {interval: 200});
  fireEvent.press(screen.getByText(text));
  await flushPromises();
}

export async function submitCredentials({email, password}: Credentials) {
  fillForm({Email: email, Password: password});
  await pressText('Sign in');
}

/** A dialog resolves only after its opening and closing animations have finished. */
export async function confirmDialog(label: string) {
  await advanceTime(DIALOG_ANIMATION_MS);
  // The button that opened the dialog can have the same label, and precedes it in the tree.
  fireEvent.press(screen.getAllByText(label).at(-1)!);
  await flushPromises();
  await advanceTime(DIALOG_ANIMATION_MS);
  await flushPromises();
}

export async function setConnected(phone: FakePhone, isConnected: boolean) {
  // The fake clock is frozen, and each sync and later save needs a distinct timestamp.
  await advanceTime(1);
  await act(async () => {
    phone.setConnected(isConnected);
    await settle();
  });
}

/** A reconnect triggers a sync. */
export async function syncPhone(phone: FakePhone) {
  await setConnected(phone, false);
  await setConnected(phone, true);
}
