import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules, Share} from 'react-native';
import {files} from '../../src/native/files';
import {sharing} from '../../src/native/sharing';
import {CACHE, disk} from './support/disk';

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const write = text => files.writeTemporary(text, 'utf8', 'txt');
const read = uri => fs.readFileSync(fileURLToPath(uri), 'utf8');

test.each([
  ['a bare path', path => path],
  ['a file address', path => pathToFileURL(path).href],
])('a photo given as %s is kept when the cache is emptied', async (_form, refer) => {
  const path = `${CACHE}/photo 100%.jpg`;
  fs.writeFileSync(path, 'abc');
  expect(await files.measure(refer(path))).toEqual({size: 3, sha256: ABC_SHA256});

  await files.keep(refer(path), 'u1/a.jpg');
  fs.rmSync(CACHE, {recursive: true});

  expect(await files.readBase64(await files.locate('u1/a.jpg'))).toBe('YWJj');
});

test('a folder lists its own files, dated when they were kept', async () => {
  const old = await write('abc');
  fs.utimesSync(fileURLToPath(old), 1, 1);
  await Promise.all(['u1/a', 'u1/thumbs/b', 'u2/c'].map(name => files.keep(old, name)));

  const keptAt = expect.closeTo(Date.now(), -6);
  expect(await files.list('u1')).toEqual([
    {name: 'u1/a', size: 3, keptAt},
    {name: 'u1/thumbs/b', size: 3, keptAt},
  ]);
});

test('a copy that stops halfway leaves the old file, and the next one replaces it', async () => {
  await files.keep(await write('old'), 'u1/a');
  disk.copyFile.mockImplementationOnce(async (_from, to) => {
    fs.writeFileSync(to, 'n');
    throw new Error('No space left');
  });

  await expect(files.keep(await write('new'), 'u1/a')).rejects.toThrow('No space left');
  expect(read(await files.locate('u1/a'))).toBe('old');
  expect(await files.list('u1')).toHaveLength(1);

  await files.keep(await write('Łukasz'), 'u1/a');
  expect(read(await files.locate('u1/a'))).toBe('Łukasz');
});

test('keeping the same bytes again never takes the file away', async () => {
  await files.keep(await write('abc'), 'u1/a');
  disk.unlink.mockClear();
  await files.keep(await write('abc'), 'u1/a');
  expect(disk.unlink).not.toHaveBeenCalled();
});

test('a missing file is no error, but one that cannot be deleted is', async () => {
  expect(await files.locate('u1/a')).toBeNull();
  expect(await files.list('u1')).toEqual([]);
  await files.remove('u1/a');

  const uri = await write('abc');
  disk.unlink.mockRejectedValueOnce(new Error('Not permitted'));
  await expect(files.discardTemporary(uri)).rejects.toThrow('Not permitted');
  await files.discardTemporary(uri);
  expect(fs.readdirSync(CACHE)).toEqual([]);
});

test('sharing offers a named copy in the cache, and cancelling is no error', async () => {
  const {open} = NativeModules.RNShare;
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  const file = {fileName: 'MS/001 #2.pdf', mimeType: 'application/pdf'};

  await sharing.shareFile({...file, uri: await write('draft')});
  await sharing.shareFile({...file, uri: await write('signed')});

  const {url, urls = [url], type} = open.mock.lastCall[0];
  expect(fileURLToPath(urls[0])).toBe(`${CACHE}/shared/MS-001 #2.pdf`);
  expect([read(urls[0]), type]).toEqual(['signed', 'application/pdf']);
});

test("text is shared through React Native's own share sheet", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.dismissedAction});
  await sharing.shareText('Temporary password');
  expect(Share.share).toHaveBeenCalledWith({message: 'Temporary password'});
});
