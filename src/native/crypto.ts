import {createHash, randomUUID} from 'react-native-quick-crypto';
import type {Crypto} from '../services/device';

export const crypto: Crypto = {
  sha256: text => createHash('sha256').update(text).digest('hex'),
  randomId: () => randomUUID(),
};
