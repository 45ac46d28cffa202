import {sha256} from '@noble/hashes/sha2';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils';
import type {Device} from '../../../src/services/device';
import {createCamera} from './camera';
import {DatePicker} from './DatePicker';
import {createFiles, sharing} from './files';
import {createLink, createNetwork} from './network';
import {pdf} from './pdf';
import {photos} from './photos';
import {SignatureCanvas} from './SignatureCanvas';
import {createKeychain, createStorage} from './storage';
import {createTransfers} from './transfers';
import './device.css';

/** Without a `timeout`, Chromium can postpone an idle callback indefinitely. */
function waitForIdle(): Promise<void> {
  return new Promise(resolve => requestIdleCallback(() => resolve(), {timeout: 100}));
}

/** Implements `Device` with browser APIs. `phone` namespaces its storage and files. */
export function createBrowserDevice(phone: string): Device {
  const link = createLink(phone);
  return {
    storage: createStorage(phone),
    keychain: createKeychain(phone),
    crypto: {
      sha256: text => bytesToHex(sha256(utf8ToBytes(text))),
      randomId: () => window.crypto.randomUUID(),
    },
    network: createNetwork(link),
    files: createFiles(phone),
    transfers: createTransfers(link),
    sharing,
    camera: createCamera(phone),
    photos,
    pdf,
    waitForIdle,
    DatePicker,
    SignatureCanvas,
  };
}
