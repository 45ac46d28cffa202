import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {serverUrl} from '../../src/config/serverUrl';
import {createFakeApi} from '../fakeApi';

jest.useFakeTimers();

test('index.js opens on Sign-in, and signing in puts the tokens in the keychain', async () => {
  const api = createFakeApi();
  const {email, password} = api.addUser({role: 'engineer'});
  fetch.mockImplementation((url, init) => api.fetch(url.replace(serverUrl, api.url), init));
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../index');
  const [[name, getRoot]] = register.mock.calls;
  // MainActivity.kt and AppDelegate.swift ask for it by this name.
  expect(name).toBe('Leadline');
  const Root = getRoot();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
  const [, , secret] = NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(secret).toContain('refreshToken');
});
