import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {serverUrl} from '../../src/config/serverUrl';
import {createFakeApi} from '../fakeApi';

jest.useFakeTimers();

let componentName, getRootComponent;

beforeAll(() => {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  [componentName, getRootComponent] = registerSpy.mock.calls[0];
});

test('index.js registers the name that MainActivity.kt and AppDelegate.swift load', () => {
  expect(componentName).toBe('Leadline');
});

test('signing in on the registered app stores the tokens in the keychain', async () => {
  const api = createFakeApi();
  const {email, password} = api.addUser({role: 'engineer'});
  fetch.mockImplementation((url, init) => api.fetch(url.replace(serverUrl, api.url), init));
  const Root = getRootComponent();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
  const [, , secret] = NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(secret).toContain('refreshToken');
});
