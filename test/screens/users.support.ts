import {act, configure, fireEvent, screen} from '@testing-library/react-native';
import type {FakePhone} from '../fakeDevice';
import {settle} from '../support/store';

// Dialogs resolve after a real-time animation, which can exceed the 1 s default on a busy machine.
configure({asyncUtilTimeout: 10_000});

/** Takes the text for each input, by label. */
export function fillForm(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

export async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
    await settle();
  });
}

export async function setConnected(phone: FakePhone, isConnected: boolean) {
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
