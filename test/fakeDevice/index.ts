import {randomUUID} from 'node:crypto';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import type {CameraAccess, Device, Drawing} from '../../src/services/device';
import type {FakeApi} from '../fakeApi';
import {createFakeFiles, fakeJpeg, fakePdf, sha256} from './files';

export {fakeJpeg, fakePdf, fakePng} from './files';

export type FakePhone = ReturnType<typeof createFakePhone>;

type Server = Pick<FakeApi, 'url' | 'fetch' | 'upload' | 'download'>;

/** An in-memory phone. The app receives `device`; tests set and inspect the other fields. */
export function createFakePhone(server: Server, randomId: () => string = randomUUID) {
  const {files, ...disk} = createFakeFiles();
  const listeners = new Set<(isConnected: boolean) => void>();
  const phone = {
    ...disk,
    stored: new Map<string, string>(),
    secret: null as string | null,
    isConnected: true,
    cameraAccess: 'granted' as CameraAccess,
    /** The photos that `photos.pick` returns. */
    library: [] as Buffer[],
    /** The `YYYY-MM-DD` date that the date picker returns when it opens. Null leaves it open. */
    pickedDate: null as string | null,
    /** The drawing that the signature canvas returns. */
    drawing: null as Drawing | null,
    shared: [] as {fileName: string; bytes: Buffer}[],
    sharedTexts: [] as string[],
    setConnected(isConnected: boolean) {
      phone.isConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };

  function requireConnection(): Server {
    if (!phone.isConnected) {
      throw new TypeError('Network request failed');
    }
    return server;
  }

  const device: Device = {
    files,
    crypto: {sha256, randomId},
    waitForIdle: () => Promise.resolve(),
    storage: {
      getItem: async key => phone.stored.get(key) ?? null,
      getAllKeys: async () => [...phone.stored.keys()],
      async setItem(key, value) {
        // Phones store UTF-8.
        phone.stored.set(key, Buffer.from(value).toString());
      },
      async removeItem(key) {
        phone.stored.delete(key);
      },
    },
    keychain: {
      read: async () => phone.secret,
      async write(secret) {
        phone.secret = secret;
      },
      async clear() {
        phone.secret = null;
      },
    },
    network: {
      serverUrl: server.url,
      fetch: async (url, init) => requireConnection().fetch(url, init),
      watch(listener) {
        listeners.add(listener);
        listener(phone.isConnected);
        return () => listeners.delete(listener);
      },
    },
    transfers: {
      upload: async request =>
        requireConnection().upload({...request, bytes: disk.bytesAt(request.uri)}),
      async download(request) {
        const {status, bytes} = await requireConnection().download(request);
        return {status, uri: disk.addTemporary(bytes)};
      },
    },
    sharing: {
      async shareFile({uri, fileName}) {
        phone.shared.push({fileName, bytes: disk.bytesAt(uri)});
      },
      async shareText(text) {
        phone.sharedTexts.push(text);
      },
    },
    camera: {
      requestAccess: async () => phone.cameraAccess,
      openSettings: async () => {},
      Viewfinder({ref, onReady}) {
        useImperativeHandle(ref, () => ({
          capture: async () => disk.addTemporary(fakeJpeg(randomId())),
        }));
        const notifyReady = useEffectEvent(() => onReady({hasTorch: true}));
        useEffect(() => notifyReady(), []);
        return null;
      },
    },
    photos: {
      pick: async limit => phone.library.slice(0, limit).map(disk.addTemporary),
      async resize(uri) {
        if (disk.bytesAt(uri)[0] !== 0xff) {
          throw new Error(`The file at ${uri} is not a JPEG.`);
        }
        return disk.addTemporary(disk.bytesAt(uri));
      },
    },
    pdf: {
      render: async html => ({
        uri: disk.addTemporary(fakePdf(html)),
        pageCount: Number(/Page 1 of (\d+)/.exec(html)?.[1]),
      }),
      Viewer: () => null,
    },
    DatePicker({onPick}) {
      useEffect(() => {
        if (phone.pickedDate) {
          onPick(phone.pickedDate);
        }
      }, [onPick]);
      return null;
    },
    SignatureCanvas({ref}) {
      useImperativeHandle(ref, () => ({
        clear() {
          phone.drawing = null;
        },
        read: async () => phone.drawing,
      }));
      return null;
    },
  };

  return Object.assign(phone, {device});
}
