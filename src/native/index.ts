import type {Device} from '../services/device';
import {camera} from './camera';
import {crypto} from './crypto';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {waitForIdle} from './idle';
import {keychain} from './keychain';
import {network} from './network';
import {pdf} from './pdf';
import {photos} from './photos';
import {sharing} from './sharing';
import {SignatureCanvas} from './SignatureCanvas';
import {storage} from './storage';
import {transfers} from './transfers';

export const nativeDevice: Device = {
  storage,
  keychain,
  crypto,
  network,
  files,
  transfers,
  sharing,
  camera,
  photos,
  pdf,
  waitForIdle,
  DatePicker,
  SignatureCanvas,
};
