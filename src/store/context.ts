import type {Api} from '../services/api';
import type {Device} from '../services/device';
import type {Ledger} from './persistence/ledger';

/** What the parts of one user's workspace share. */
export interface Context {
  device: Device;
  ledger: Ledger;
  api: Api;
  /** The device's own clock, in milliseconds. */
  now(): number;
}

/** The device's best guess at the server's clock. */
export const serverNow = ({ledger, now}: Context) => now() + ledger.stored().session.clockOffsetMs;
