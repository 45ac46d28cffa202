import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {fromByteArray, toByteArray} from 'base64-js';
import {del, entries, get, set} from 'idb-keyval';
import type {Files, FileUri, Sharing} from '../../../src/services/device';
import {readBlob} from './blobs';
import {openStore} from './storage';

interface StoredFile {
  blob: Blob;
  keptAt: number;
}

const readBytes = async (uri: FileUri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer());

export function createFiles(phone: string): Files {
  const store = openStore(phone, 'files');
  // One address per kept file, as a path would be, so that pictures don't reload.
  const addresses = new Map<string, FileUri>();

  return {
    async keep(uri, name) {
      await set(name, {blob: await readBlob(uri), keptAt: Date.now()} satisfies StoredFile, store);
      addresses.delete(name);
    },
    async locate(name) {
      const file = await get<StoredFile>(name, store);
      if (!file) {
        return null;
      }
      const uri = addresses.get(name) ?? URL.createObjectURL(file.blob);
      addresses.set(name, uri);
      return uri;
    },
    async list(folder) {
      return (await entries<string, StoredFile>(store))
        .filter(([name]) => name.startsWith(`${folder}/`))
        .map(([name, {blob, keptAt}]) => ({name, size: blob.size, keptAt}));
    },
    async remove(name) {
      await del(name, store);
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    },
    async writeTemporary(data, encoding) {
      const content = encoding === 'base64' ? new Uint8Array(toByteArray(data)) : data;
      return URL.createObjectURL(new Blob([content]));
    },
    discardTemporary: async uri => URL.revokeObjectURL(uri),
    readBase64: async uri => fromByteArray(await readBytes(uri)),
    async measure(uri) {
      const bytes = await readBytes(uri);
      return {size: bytes.length, sha256: bytesToHex(sha256(bytes))};
    },
  };
}

export const sharing: Sharing = {
  async shareFile({uri, fileName, mimeType}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  shareText: text => navigator.clipboard.writeText(text),
};
