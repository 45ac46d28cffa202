import {CachesDirectoryPath, exists, unlink} from '@dr.pogodin/react-native-fs';
import {crypto} from '../crypto';

export function temporaryPath(extension: string): string {
  return `${CachesDirectoryPath}/${crypto.randomId()}.${extension}`;
}

export async function removeIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // A missing file rejects too, and only iOS says so in the error's code.
    if (await exists(path)) {
      throw error;
    }
  }
}
