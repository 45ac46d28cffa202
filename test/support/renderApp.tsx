import {act, render} from '@testing-library/react-native';
import {App} from '../../App';
import type {FakeApi} from '../fakeApi';
import {createFakePhone, type FakePhone} from '../fakeDevice';
import {settle, signedInStore} from './store';

/** Starts the whole app on a phone, as it is. Call it again after `screen.unmount()` to relaunch. */
export async function launchApp(phone: FakePhone) {
  render(<App device={phone.device} />);
  await act(settle);
  return phone;
}

/** Starts the whole app on a new phone that this person has signed in to and synced. */
export async function launchAppAs(api: FakeApi, person: {email: string; password: string}) {
  const phone = createFakePhone(api);
  const {launcher} = await signedInStore(phone, person);
  await launcher.stop();
  return launchApp(phone);
}
