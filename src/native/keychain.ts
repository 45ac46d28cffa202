import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../services/device';

const service = 'com.leadline.app.session';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },

  async write(secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword('session', secret, {service, accessible}))) {
      throw new Error('The keychain did not store the secret');
    }
  },

  async clear() {
    await resetGenericPassword({service});
  },
};
