import {fireEvent, screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakeDevice';
import {aReport, createFirm} from '../support/firm';
import {launchApp} from '../support/renderApp';
import {signedInStore} from '../support/store';

test('the outbox is intact after a failed read at launch and Retry', async () => {
  const {api, amira} = await createFirm();
  const phone = createFakePhone(api);
  const {launcher, workspace} = await signedInStore(phone, amira);
  phone.setConnected(false);
  await workspace.save('reports', aReport());
  await launcher.stop();

  const {getItem} = phone.device.storage;
  phone.device.storage.getItem = key =>
    key.startsWith('outbox') ? Promise.reject(new Error('Disk I/O error')) : getItem(key);
  await launchApp(phone);
  expect(screen.getByText('Your saved work could not be read')).toBeOnTheScreen();

  phone.device.storage.getItem = getItem;
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();
});
