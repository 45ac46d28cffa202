import {Limits, mediaKeyFor, Refusal, type MediaExtension} from '@leadline/domain';
import {Unreachable, type MediaSize} from '../../services/api';
import {createQueue} from '../../services/concurrency';
import type {FileUri} from '../../services/device';
import {orStorageFailure} from '../../services/storage';
import type {Context} from '../context';
import {getMediaDirectory} from '../persistence/keys';
import {selectCachedKeys, selectSigningKeys, selectUnsentKeys} from './references';

/** The most that files which can be fetched again may take up. */
export const DOWNLOADS_CAP_BYTES = 200 * 1024 * 1024;

const THUMB_PREFIX = 'thumb-';
const IMAGE_BASE64 = /^(\/9j\/|iVBOR)/;

/** One user's files on the device, by media key. */
export function createMedia({device: {files}, ledger, api}: Context) {
  const directory = getMediaDirectory(ledger.stored().session.user.id);
  const getFileName = (key: string, size: MediaSize = 'full') =>
    `${directory}/${size === 'thumb' ? THUMB_PREFIX : ''}${key}`;
  const getMediaKey = (name: string) => name.slice(directory.length + 1).replace(THUMB_PREFIX, '');

  // Keys that a screen uses, which no stored record refers to yet.
  const pinnedKeys = new Set<string>();
  const downloads = new Map<string, Promise<FileUri>>();
  const runExclusive = createQueue();

  const locate = (key: string, size?: MediaSize) =>
    orStorageFailure(files.locate(getFileName(key, size)));

  async function storeFile(uri: FileUri, name: string): Promise<void> {
    await orStorageFailure(runExclusive(() => files.keep(uri, name)));
    await files.discardTemporary(uri);
  }

  async function downloadFile(key: string, size: MediaSize): Promise<FileUri> {
    const uri = await api.download(key, size);
    const isValid =
      size === 'full'
        ? key.startsWith((await files.measure(uri)).sha256)
        : IMAGE_BASE64.test(await files.readBase64(uri));
    if (isValid && !ledger.isClosed()) {
      await storeFile(uri, getFileName(key, size));
    } else {
      await files.discardTemporary(uri);
    }
    const storedUri = await locate(key, size);
    if (!storedUri) {
      throw new Unreachable(`The response for media key ${key} was not stored as a valid file.`);
    }
    return storedUri;
  }

  /** Returns the local copy, downloading it first if there is none. */
  async function fetchFile(key: string, size: MediaSize = 'full'): Promise<FileUri> {
    const localUri = (await locate(key, size)) ?? (size === 'thumb' ? await locate(key) : null);
    if (localUri) {
      return localUri;
    }
    const name = getFileName(key, size);
    const download =
      downloads.get(name) ?? downloadFile(key, size).finally(() => downloads.delete(name));
    downloads.set(name, download);
    return download;
  }

  /** Like `fetchFile`, and protects a file that only a screen refers to from eviction. */
  function openFile(key: string, size?: MediaSize): Promise<FileUri> {
    const state = ledger.store.getState();
    if (!selectCachedKeys(state).has(key) && !selectUnsentKeys(state).has(key)) {
      pinnedKeys.add(key);
    }
    return fetchFile(key, size);
  }

  /** Removes unreferenced files, then the oldest downloads beyond `capBytes`. Unsent files stay. */
  async function evictFiles(capBytes: number, isInUse: (key: string) => boolean): Promise<void> {
    const newestFirst = (await files.list(directory)).sort((a, b) => b.keptAt - a.keptAt);
    let downloadedBytes = 0;
    for (const {name, size} of newestFirst) {
      const state = ledger.store.getState();
      const key = getMediaKey(name);
      if (isInUse(key) || selectUnsentKeys(state).has(key)) {
        continue;
      }
      const isReferenced = selectCachedKeys(state).has(key);
      downloadedBytes += isReferenced ? size : 0;
      if (!isReferenced || downloadedBytes > capBytes) {
        await files.remove(name);
      }
    }
  }

  // A sync can outlast its workspace, whose state does not know the next workspace's files.
  const isKeyInUse = (key: string) =>
    ledger.isClosed() ||
    pinnedKeys.has(key) ||
    selectSigningKeys(ledger.store.getState()).includes(key);

  return {
    locate,
    openFile,
    removeUnusedFiles: () =>
      orStorageFailure(runExclusive(() => evictFiles(DOWNLOADS_CAP_BYTES, isKeyInUse))),

    /** Moves the temporary file at `uri` into storage, and returns its media key. */
    async keep(uri: FileUri, extension: MediaExtension): Promise<string> {
      const {size, sha256} = await orStorageFailure(files.measure(uri));
      if (size === 0 || size > Limits.fileBytes) {
        throw new Refusal(422, size === 0 ? 'file_empty' : 'file_too_large');
      }
      const key = mediaKeyFor(sha256, extension);
      pinnedKeys.add(key);
      await storeFile(uri, getFileName(key));
      return key;
    },

    /** Unpins `keys`, so that they are evicted unless stored data refers to them. */
    release: (keys: string[]) => keys.forEach(key => pinnedKeys.delete(key)),

    /** One at a time, so that the downloads do not starve the records on a slow connection. */
    async prefetchSignatures(): Promise<void> {
      for (const key of selectSigningKeys(ledger.store.getState())) {
        try {
          await fetchFile(key);
        } catch (error) {
          if (!(error instanceof Refusal)) {
            throw error;
          }
        }
      }
    },

    /** At sign-out only unsent work stays. */
    close: () => runExclusive(() => evictFiles(0, () => false)),
  };
}

export type Media = ReturnType<typeof createMedia>;
