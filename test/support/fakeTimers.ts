import {act} from '@testing-library/react-native';
import {pressText} from '../screens/users.support';
import {settle} from './store';

const DIALOG_ANIMATION_MS = 500;

/** Fakes timeouts and `Date`. The store and the fake API still need the real task queues. */
export function installFakeTimers() {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
}

export async function advanceTime(ms: number) {
  await act(async () => {
    jest.advanceTimersByTime(ms);
    await settle();
  });
}

/** A dialog resolves only after its opening and closing animations have finished. */
export async function confirmDialog(label: string) {
  await advanceTime(DIALOG_ANIMATION_MS);
  await pressText(label);
  await advanceTime(DIALOG_ANIMATION_MS);
  await act(settle);
}
