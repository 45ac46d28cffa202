import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  touch,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {createQueue} from '../services/concurrency';
import type {Files, KeptFile} from '../services/device';
import {toPath, toUri} from './support/fileUri';
import {removeIfPresent, temporaryPath} from './support/paths';

const STAGING_PATH = `${DocumentDirectoryPath}/staging`;
const withStaging = createQueue();

const keptPath = (name: string) => `${DocumentDirectoryPath}/kept/${name}`;
const sha256 = (path: string) => hash(path, 'sha256');

/** A copy can stop halfway and a rename cannot. On iOS, neither overwrites. */
async function copyWhole(source: string, target: string) {
  await removeIfPresent(STAGING_PATH);
  await copyFile(source, STAGING_PATH);
  await mkdir(target.slice(0, target.lastIndexOf('/')));
  await removeIfPresent(target);
  await moveFile(STAGING_PATH, target);
}

async function list(folder: string): Promise<KeptFile[]> {
  const path = keptPath(folder);
  const entries = (await exists(path)) ? await readDir(path) : [];
  const found = entries.map(entry => {
    const name = `${folder}/${entry.name}`;
    return entry.isDirectory() ? list(name) : {name, size: entry.size, keptAt: Number(entry.mtime)};
  });
  return (await Promise.all(found)).flat();
}

export const files: Files = {
  keep: (uri, name) =>
    withStaging(async () => {
      const source = toPath(uri);
      const target = keptPath(name);
      // The same bytes may be waiting for upload, so they are never taken away, even for a moment.
      const isKept = (await exists(target)) && (await sha256(target)) === (await sha256(source));
      if (!isKept) {
        await copyWhole(source, target);
      }
      // On iOS a copy has the original's date.
      await touch(target, new Date());
    }),

  async locate(name) {
    const path = keptPath(name);
    return (await exists(path)) ? toUri(path) : null;
  },

  list,

  remove: name => removeIfPresent(keptPath(name)),

  async writeTemporary(data, encoding, extension) {
    const path = temporaryPath(extension);
    await writeFile(path, data, encoding);
    return toUri(path);
  },

  discardTemporary: uri => removeIfPresent(toPath(uri)),

  readBase64: uri => readFile(toPath(uri), 'base64'),

  async measure(uri) {
    const path = toPath(uri);
    return {size: (await stat(path)).size, sha256: await sha256(path)};
  },
};
