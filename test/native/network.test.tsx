import {gunzipSync, gzipSync} from 'node:zlib';
import {DeviceEventEmitter, Platform} from 'react-native';
import {network} from '../../src/native/network';

/** What React Native's networking module puts on the wire. */
function onTheWire({headers, body}) {
  const encoding = new Headers(headers).get('content-encoding');
  if (typeof body === 'string') {
    return {encoding, bytes: encoding === 'gzip' ? gzipSync(body) : body};
  }
  return {encoding: Platform.OS === 'android' ? null : encoding, bytes: body};
}

test('a gzipped body leaves the phone compressed once, with its header', async () => {
  const json = JSON.stringify({signers: ['Łukasz', 'محمد', '佐藤 ⚓']});
  const body = new Uint8Array(gzipSync(json));

  await network.fetch('/batch', {method: 'POST', headers: {'content-encoding': 'gzip'}, body});

  const {encoding, bytes} = onTheWire(fetch.mock.lastCall[1]);
  expect([encoding, gunzipSync(bytes).toString()]).toEqual(['gzip', json]);
});

test('only a definite no is offline, and the probe goes to our own server', async () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  const change = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  const stop = network.watch(listener);
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(false);

  change({type: 'unknown', isConnected: null});
  expect(listener).toHaveBeenLastCalledWith(true);

  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  change({type: 'wifi', isConnected: true});
  await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([`${network.serverUrl}/health`]);

  stop();
  change({type: 'none', isConnected: false});
  expect(listener).toHaveBeenLastCalledWith(true);
});
