import {createHash} from 'node:crypto';
import {NativeModules} from 'react-native';
import {crypto} from '../../src/native/crypto';
import {keychain} from '../../src/native/keychain';
import {storage} from '../../src/native/storage';

const {
  getGenericPasswordForOptions: get,
  setGenericPasswordForOptions: set,
  resetGenericPasswordForOptions: reset,
} = NativeModules.RNKeychainManager;

test('storage tells a missing key from a failed read', async () => {
  await storage.setItem('outbox', '[1]');
  expect([await storage.getItem('outbox'), await storage.getAllKeys()]).toEqual([
    '[1]',
    ['outbox'],
  ]);

  NativeModules.RNAsyncStorage.getValues.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(storage.getItem('outbox')).rejects.toThrow('disk I/O error');

  await storage.removeItem('outbox');
  expect(await storage.getItem('outbox')).toBeNull();
});

test('the keychain holds one entry, which never leaves the device', async () => {
  expect(await keychain.read()).toBeNull();

  await keychain.write('tokens');
  const [{service, accessible}, username, password] = set.mock.lastCall;
  expect(accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(username).not.toBe('');

  get.mockResolvedValueOnce({service, username, password});
  expect(await keychain.read()).toBe('tokens');

  await keychain.clear();
  expect([get.mock.lastCall[0], reset.mock.lastCall[0]]).toMatchObject([{service}, {service}]);
});

test('a keychain that fails is not mistaken for an empty one', async () => {
  get.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(keychain.read()).rejects.toThrow('not allowed');
  set.mockResolvedValueOnce(false);
  await expect(keychain.write('tokens')).rejects.toThrow('did not store');
});

test("the hash equals the server's, and ids are UUIDs", () => {
  expect(crypto.sha256('佐藤')).toBe(createHash('sha256').update('佐藤').digest('hex'));
  expect(crypto.randomId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(crypto.randomId()).not.toBe(crypto.randomId());
});
