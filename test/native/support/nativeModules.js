// Stands in for the Kotlin, Java, Swift and C++ halves of the native libraries, with replies read
// from their source. The libraries' own JavaScript runs as it does on a phone.
import {createHash, randomFillSync} from 'node:crypto';
import {NativeModules} from 'react-native';
import {disk} from './disk';

const emitter = {addListener() {}, removeListeners() {}};
const noConstants = {getConstants: () => ({})};

const stored = new Map();
beforeEach(() => {
  stored.clear();
  jest.clearAllMocks();
});

Object.assign(NativeModules, {
  ReactNativeFs: disk,
  RNAsyncStorage: {
    getValues: jest.fn(async (_db, keys) =>
      keys.map(key => ({key, value: stored.get(key) ?? null})),
    ),
    setValues: async (_db, entries) => entries.forEach(({key, value}) => stored.set(key, value)),
    removeValues: async (_db, keys) => keys.forEach(key => stored.delete(key)),
    getKeys: async () => [...stored.keys()],
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(async ({service}) => ({service})),
    resetGenericPasswordForOptions: jest.fn(async () => true),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({type: 'none', isConnected: false}),
  },
  ReactNativeBlobUtil: {
    ...emitter,
    ...noConstants,
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
    enableProgressReport() {},
    enableUploadProgressReport() {},
    unlink: (_path, done) => done(),
  },
  RNShare: {...noConstants, open: jest.fn(), isBase64File: async () => false},
  RNPermissions: {openSettings: jest.fn()},
  ImagePicker: {launchImageLibrary: jest.fn()},
  ImageResizer: {createResizedImage: jest.fn()},
  HtmlToPdf: {convert: jest.fn()},
  RNCDatePicker: {open: jest.fn(), dismiss: jest.fn(async () => true)},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCWebViewModule: {},
  QuickBase64: {},
});

const mockHybridObjects = {
  Utils: () => ({bufferToString: (bytes, encoding) => Buffer.from(bytes).toString(encoding)}),
  Random: () => ({randomFillSync}),
  Hash() {
    let hash;
    return {
      createHash: algorithm => (hash = createHash(algorithm)),
      update: text => hash.update(text),
      digest: () => new Uint8Array(hash.digest()).buffer,
    };
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: name => mockHybridObjects[name]?.()},
}));

// Nearly all of this library is native, so it is replaced at its exports.
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

global.fetch = jest.fn(async () => new Response());
