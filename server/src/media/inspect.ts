import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Limits, mediaKeyFor, Refusal, type MediaExtension} from '@leadline/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type {Schema} from '../database/schema';

/** A whole JPEG, PNG or PDF on disk. */
export type SoundFile = Schema['media'] & {path: string};

const THUMBNAIL_EDGE = 320;
const EDGE_BYTES = 1024;
const RECEIPT_PIXELS = 1600 * 1600;

/** How each format opens, and how it ends where decoding alone would not miss the end. */
const FORMATS: {extension: MediaExtension; opening: string; ending?: RegExp}[] = [
  {extension: 'jpg', opening: '\xff\xd8\xff'},
  {extension: 'png', opening: '\x89PNG\r\n\x1a\n', ending: /IEND\xaeB`\x82/},
  {extension: 'pdf', opening: '%PDF-', ending: /%%EOF\W*$/},
];

// Decoding a picture at the limit can take over 100 MB. Those go singly, and hold up no receipt.
const lanes = {small: pLimit(2), large: pLimit(1)};
sharp.cache(false);
sharp.concurrency(1);

function refuseAsDamaged(): never {
  throw new Refusal(422, 'file_damaged');
}

/** Making it decodes the whole picture, which is also the check that it is sound. */
async function thumbnailOf(path: string): Promise<Buffer> {
  const picture = sharp(path, {limitInputPixels: false, autoOrient: true});
  const {width, height} = await picture.metadata().catch(refuseAsDamaged);
  if (width * height > Limits.filePixels) {
    throw new Refusal(413, 'file_too_large');
  }
  picture.resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, {fit: 'inside', withoutEnlargement: true});
  const inLane = width * height > RECEIPT_PIXELS ? lanes.large : lanes.small;
  return inLane(() => picture.toBuffer()).catch(refuseAsDamaged);
}

async function textAt(path: string, start: number): Promise<string> {
  return (await buffer(createReadStream(path, {start, end: start + EDGE_BYTES}))).toString(
    'latin1',
  );
}

/** Judges a file by its bytes alone, or rejects with a `Refusal`. */
export async function inspectFile(path: string): Promise<SoundFile> {
  const {size} = await stat(path);
  if (size === 0) {
    throw new Refusal(422, 'file_empty');
  }
  const head = await textAt(path, 0);
  const format = FORMATS.find(({opening}) => head.startsWith(opening));
  if (!format) {
    throw new Refusal(415, 'file_type');
  }
  if (format.ending && !format.ending.test(await textAt(path, Math.max(size - EDGE_BYTES, 0)))) {
    refuseAsDamaged();
  }
  const thumbnail = format.extension === 'pdf' ? null : await thumbnailOf(path);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return {path, size, thumbnail, key: mediaKeyFor(hash.digest('hex'), format.extension)};
}
