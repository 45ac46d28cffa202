import {Limits, mediaKeyFor, Refusal, type MediaExtension} from '@leadline/domain';
import {Unreachable, type MediaSize} from '../../services/api';
import {createQueue, finishAll} from '../../services/concurrency';
import type {FileUri} from '../../services/device';
import {orStorageFailure} from '../../services/storage';
import type {Context} from '../context';
import {selectCachedKeys, selectSigningKeys, selectUnsentKeys} from './references';

/** The most that files which can be fetched again may take up. */
export const DOWNLOADS_CAP_BYTES = 200 * 1024 * 1024;

const THUMB_PREFIX = 'thumb-';
const IMAGE_BASE64 = /^(\/9j\/|iVBOR)/;

/** One user's files on the device, by media key. */
export function createMedia({device: {files}, ledger, api}: Context) {
  const folder = `media/${ledger.stored().session.user.id}`;
  const nameOf = (key: string, size: MediaSize = 'full') =>
    `${folder}/${size === 'thumb' ? THUMB_PREFIX : ''}${key}`;
  const keyIn = (name: string) => name.slice(folder.length + 1).replace(THUMB_PREFIX, '');

  // In use by a screen, though no stored record refers to them (yet).
  const loose = new Set<string>();
  const downloads = new Map<string, Promise<FileUri>>();
  const inTurn = createQueue();
  let isClosed = false;

  const locate = (key: string, size?: MediaSize) =>
    orStorageFailure(files.locate(nameOf(key, size)));

  async function moveIn(uri: FileUri, name: string): Promise<void> {
    await orStorageFailure(inTurn(() => files.keep(uri, name)));
    await files.discardTemporary(uri);
  }

  async function download(key: string, size: MediaSize): Promise<FileUri> {
    const uri = await api.download(key, size);
    const isGenuine =
      size === 'full'
        ? key.startsWith((await files.measure(uri)).sha256)
        : IMAGE_BASE64.test(await files.readBase64(uri));
    await (isGenuine && !isClosed ? moveIn(uri, nameOf(key, size)) : files.discardTemporary(uri));
    const kept = await locate(key, size);
    if (!kept) {
      throw new Unreachable('Something other than the file arrived.');
    }
    return kept;
  }

  /** The file from the device, or else from the server, and then kept for offline use. */
  async function open(key: string, size: MediaSize = 'full'): Promise<FileUri> {
    const state = ledger.store.getState();
    if (!selectCachedKeys(state).has(key) && !selectUnsentKeys(state).has(key)) {
      loose.add(key);
    }
    const local = (await locate(key, size)) ?? (size === 'thumb' ? await locate(key) : null);
    if (local) {
      return local;
    }
    const name = nameOf(key, size);
    const arriving =
      downloads.get(name) ?? download(key, size).finally(() => downloads.delete(name));
    downloads.set(name, arriving);
    return arriving;
  }

  /** Removes files that nothing refers to, then the oldest downloads beyond the cap. */
  const tidy = (capBytes = DOWNLOADS_CAP_BYTES) =>
    orStorageFailure(
      inTurn(async () => {
        const newestFirst = (await files.list(folder)).sort((a, b) => b.keptAt - a.keptAt);
        let bytes = 0;
        for (const {name, size} of newestFirst) {
          const [state, key] = [ledger.store.getState(), keyIn(name)];
          const isNeeded = !isClosed && (loose.has(key) || selectSigningKeys(state).includes(key));
          if (isNeeded || selectUnsentKeys(state).has(key)) {
            continue;
          }
          if (!selectCachedKeys(state).has(key) || (bytes += size) > capBytes) {
            await files.remove(name);
          }
        }
      }),
    );

  return {
    locate,
    open,
    tidy,

    /** Takes over a temporary file, and gives the key for a record to refer to it by. */
    async keep(uri: FileUri, extension: MediaExtension): Promise<string> {
      const {size, sha256} = await orStorageFailure(files.measure(uri));
      if (size === 0 || size > Limits.fileBytes) {
        throw new Refusal(422, size === 0 ? 'file_empty' : 'file_too_large');
      }
      const key = mediaKeyFor(sha256, extension);
      loose.add(key);
      await moveIn(uri, nameOf(key));
      return key;
    },

    /** From now on these stay only while something stored refers to them. */
    release: (keys: string[]) => keys.forEach(key => loose.delete(key)),

    fetchAhead: () =>
      finishAll(
        selectSigningKeys(ledger.store.getState()).map(key =>
          open(key).catch(error => (error instanceof Refusal ? null : Promise.reject(error))),
        ),
      ),

    /** At sign-out only unsent work stays. */
    close() {
      isClosed = true;
      return tidy(0);
    },
  };
}

export type Media = ReturnType<typeof createMedia>;
