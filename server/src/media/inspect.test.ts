import {mkdtemp, rm, truncate} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {inspectFile} from './inspect';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'leadline-inspect-'));
});

afterAll(() => rm(directory, {recursive: true}));

async function writeProgressiveJpeg(edge) {
  const path = join(directory, 'upload');
  const {size} = await sharp({
    create: {width: edge, height: edge, channels: 3, background: 'white'},
  })
    .jpeg({progressive: true})
    .toFile(path);
  return {path, size};
}

test('a progressive JPEG of receipt size gets a thumbnail', async () => {
  const {path} = await writeProgressiveJpeg(1600);

  const {thumbnail} = await inspectFile(path);

  expect(await sharp(thumbnail).metadata()).toMatchObject({width: 320, height: 320});
});

test('a progressive JPEG over the decode memory limit is accepted without a thumbnail', async () => {
  const {path, size} = await writeProgressiveJpeg(3000);

  expect(await inspectFile(path)).toMatchObject({size, thumbnail: null});
});

test('a truncated progressive JPEG over the decode memory limit is rejected', async () => {
  const {path, size} = await writeProgressiveJpeg(3000);
  await truncate(path, size - 100);

  await expect(inspectFile(path)).rejects.toMatchObject({body: {code: 'file_damaged'}});
});
