import {createHash} from 'node:crypto';
import type {Files} from '../../src/services/device';

export const sha256 = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex');

/** An in-memory `Files`. Clearing `temporary` simulates the OS purging its cache directory. */
export function createFakeFiles() {
  const kept = new Map<string, {bytes: Buffer; keptAt: number}>();
  const temporary = new Map<string, Buffer>();
  let counter = 0;
  let documentsUri = 'documents://';

  /** Invalidates the URIs of kept files, as an iOS update does when it moves the app's container. */
  function moveDocuments() {
    documentsUri = `documents-${++counter}://`;
  }

  function addTemporary(bytes: Uint8Array): string {
    const uri = `temporary://${++counter}`;
    temporary.set(uri, Buffer.from(bytes));
    return uri;
  }

  function bytesAt(uri: string): Buffer {
    const bytes = temporary.get(uri) ?? kept.get(uri.replace(documentsUri, ''))?.bytes;
    if (!bytes) {
      throw new Error(`No file at ${uri}`);
    }
    return bytes;
  }

  const files: Files = {
    async keep(uri, name) {
      kept.set(name, {bytes: bytesAt(uri), keptAt: ++counter});
    },
    locate: async name => (kept.has(name) ? documentsUri + name : null),
    list: async directory =>
      [...kept]
        .filter(([name]) => name.startsWith(`${directory}/`))
        .map(([name, {bytes, keptAt}]) => ({name, size: bytes.length, keptAt})),
    async remove(name) {
      kept.delete(name);
    },
    writeTemporary: async (data, encoding) => addTemporary(Buffer.from(data, encoding)),
    async discardTemporary(uri) {
      temporary.delete(uri);
    },
    readBase64: async uri => bytesAt(uri).toString('base64'),
    measure: async uri => ({size: bytesAt(uri).length, sha256: sha256(bytesAt(uri))}),
  };

  return {files, kept, temporary, addTemporary, bytesAt, moveDocuments};
}

const opening = (hex: string) => (label: string) =>
  Buffer.concat([Buffer.from(hex, 'hex'), Buffer.from(label)]);

// The fake API judges a file's type by its first bytes alone.
export const fakeJpeg = opening('ffd8ffe0');
export const fakePng = opening('89504e470d0a1a0a');
export const fakePdf = opening('255044462d');
