import {createMigrate, createPersistoid, getStoredState, type PersistedState} from 'redux-persist';
import type {Device} from '../device';
import {createJsonStorage} from './jsonStorage';
import {FORMAT_VERSION, migrations} from './migrations';

/** The device's storage refused a read or a write, most often because it is full. */
export class StorageFailure extends Error {}

export async function orStorageFailure<T>(operation: Promise<T>): Promise<T> {
  try {
    return await operation;
  } catch (error) {
    throw new StorageFailure(String(error));
  }
}

const migrate = createMigrate(migrations);

/**
 * One versioned value under one key. It uses redux-persist's parts rather than `persistReducer`,
 * which overwrites a key after failing to read it and hides a failed write.
 */
export function createStoredValue<T extends object>(device: Device, key: string) {
  const storage = createJsonStorage(device);
  const config = {key, keyPrefix: '', storage, serialize: false, deserialize: false};

  async function read(): Promise<T | undefined> {
    const stored = (await getStoredState(config)) as PersistedState;
    const version = stored?._persist.version ?? FORMAT_VERSION;
    if (version > FORMAT_VERSION) {
      throw new Error(`Key ${key} has format version ${version}, newer than ${FORMAT_VERSION}.`);
    }
    const migrated = await migrate(stored, FORMAT_VERSION);
    if (!migrated) {
      return undefined;
    }
    const {_persist, ...value} = migrated;
    return value as T;
  }

  function write(value: T): Promise<void> {
    return new Promise((resolve, reject) => {
      const persistoid = createPersistoid({...config, writeFailHandler: reject});
      persistoid.update({...value, _persist: {version: FORMAT_VERSION}});
      persistoid.flush().then(resolve);
    });
  }

  return {
    read: () => orStorageFailure(read()),
    write: (value: T) => orStorageFailure(write(value)),
  };
}
