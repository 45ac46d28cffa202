import NetInfo from '@react-native-community/netinfo';
import {gunzipSync, strFromU8} from 'fflate';
import {Platform} from 'react-native';
import {serverUrl} from '../config/serverUrl';
import type {Network} from '../services/device';

const HOUR_MS = 60 * 60 * 1000;

// Left alone, the library polls Google on iOS. Syncing finds out for itself whether the server
// answers, so the probe runs seldom: satellite data is paid for by the megabyte.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityTest: async response => response.ok,
  reachabilityShortTimeout: HOUR_MS,
  reachabilityLongTimeout: HOUR_MS,
});

/**
 * Android drops `Content-Encoding` from a request whose body is bytes, and compresses a text body
 * that carries it. iOS sends gzipped bytes and their header as they are.
 */
function leaveGzipToAndroid(init: RequestInit): RequestInit {
  const isGzipped = new Headers(init.headers).get('Content-Encoding') === 'gzip';
  return isGzipped && init.body instanceof Uint8Array
    ? {...init, body: strFromU8(gunzipSync(init.body))}
    : init;
}

export const network: Network = {
  serverUrl,
  fetch: (url, init) => fetch(url, Platform.OS === 'android' ? leaveGzipToAndroid(init) : init),
  // Null means unknown, and is worth a try.
  watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
