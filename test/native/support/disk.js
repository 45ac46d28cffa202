import {createHash} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import {Platform} from 'react-native';

// The space tells a path from an address.
const root = fs.mkdtempSync(`${os.tmpdir()}/leadline phone-`);
export const CACHE = `${root}/Caches`;
const DOCUMENTS = `${root}/Documents`;

beforeEach(() => [CACHE, DOCUMENTS].forEach(folder => fs.mkdirSync(folder, {recursive: true})));
afterEach(() => fs.rmSync(root, {recursive: true}));

function checkTarget(path) {
  if (Platform.OS === 'ios' && fs.existsSync(path)) {
    throw new Error('An item with the same name already exists');
  }
}

function describeFile(path) {
  const stats = fs.statSync(path);
  return {path, size: stats.size, mtime: stats.mtimeMs / 1000, type: stats.isFile() ? '0' : '1'};
}

/** The native half of react-native-fs, on a real folder. Like the real one, it decodes no path. */
export const disk = {
  getConstants: () => ({
    CachesDirectoryPath: CACHE,
    DocumentDirectoryPath: DOCUMENTS,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async path => fs.existsSync(path),
  stat: async path => describeFile(path),
  readDir: async path =>
    fs.readdirSync(path).map(name => ({name, ...describeFile(`${path}/${name}`)})),
  readFile: async path => fs.readFileSync(path, 'base64'),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  mkdir: async path => fs.mkdirSync(path, {recursive: true}),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  touch: async (path, {mtime}) => fs.utimesSync(path, mtime / 1000, mtime / 1000),
  unlink: jest.fn(async path => fs.unlinkSync(path)),
  copyFile: jest.fn(async (from, to) => {
    checkTarget(to);
    fs.cpSync(from, to, {preserveTimestamps: Platform.OS === 'ios'});
  }),
  async moveFile(from, to) {
    checkTarget(to);
    fs.renameSync(from, to);
  },
};
