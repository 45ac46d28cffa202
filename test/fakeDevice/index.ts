import {randomUUID} from 'node:crypto';
import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import type {CameraAccess, Device, Drawing} from '../../src/services/device';
import type {FakeApi} from '../fakeApi';
import {createFakeFiles, fakeJpeg, fakePdf, sha256} from './files';

export {fakeJpeg, fakePdf, fakePng} from './files';

export type FakePhone = ReturnType<typeof createFakePhone>;

type Server = Pick<FakeApi, 'url' | 'fetch' | 'upload' | 'download'>;

/** A phone in memory. `device` goes to the app; the rest is for a test to set and look at. */
export function createFakePhone(server: Server, randomId: () => string = randomUUID) {
  const {files, ...disk} = createFakeFiles();
  const watchers = new Set<(isConnected: boolean) => void>();
  const phone = {
    ...disk,
    stored: new Map<string, string>(),
    secret: null as string | null,
    isConnected: true,
    cameraAccess: 'granted' as CameraAccess,
    /** What the user will choose from the library. */
    library: [] as Buffer[],
    /** The `YYYY-MM-DD` date that the date picker returns when it opens. Null leaves it open. */
    pickedDate: null as string | null,
    /** What is on the signature pad. */
    drawing: null as Drawing | null,
    shared: [] as {fileName: string; bytes: Buffer}[],
    sharedTexts: [] as string[],
    setConnected(isConnected: boolean) {
      phone.isConnected = isConnected;
      watchers.forEach(watcher => watcher(isConnected));
    },
  };

  function reachServer(): Server {
    if (!phone.isConnected) {
      throw new TypeError('Network request failed');
    }
    return server;
  }

  const device: Device = {
    files,
    crypto: {sha256, randomId},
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
      fetch: async (url, init) => reachServer().fetch(url, init),
      watch(watcher) {
        watchers.add(watcher);
        watcher(phone.isConnected);
        return () => watchers.delete(watcher);
      },
    },
    transfers: {
      upload: async request => reachServer().upload({...request, bytes: disk.bytesAt(request.uri)}),
      async download(request) {
        const {status, bytes} = await reachServer().download(request);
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
        const announce = useEffectEvent(() => onReady({hasTorch: true}));
        useEffect(() => announce(), []);
        return null;
      },
    },
    photos: {
      pick: async limit => phone.library.slice(0, limit).map(disk.addTemporary),
      async resize(uri) {
        if (disk.bytesAt(uri)[0] !== 0xff) {
          throw new Error('Not a photo');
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
