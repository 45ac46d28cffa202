import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {Limits, mediaKeyFor, Refusal, type MediaExtension} from '@leadline/domain';
import pLimit from 'p-limit';
import sharp, {type Metadata} from 'sharp';
import type {Schema} from '../database/schema';

/** A whole JPEG, PNG or PDF on disk. */
export type SoundFile = Schema['media'] & {path: string};

const THUMBNAIL_EDGE = 320;
const EDGE_BYTES = 1024;
const RECEIPT_PIXELS = 1600 * 1600;
const MAX_DECODE_BYTES = 50_000_000;
const JPEG_END_MARKER = '\xff\xd9';

/** `endPattern` detects truncation in the formats where decoding does not. */
const FORMATS: {extension: MediaExtension; magicBytes: string; endPattern?: RegExp}[] = [
  {extension: 'jpg', magicBytes: '\xff\xd8\xff'},
  {extension: 'png', magicBytes: '\x89PNG\r\n\x1a\n', endPattern: /IEND\xaeB`\x82/},
  {extension: 'pdf', magicBytes: '%PDF-', endPattern: /%%EOF\W*$/},
];

// Large images are decoded one at a time, in their own queue so that receipts do not wait.
const decodeQueues = {small: pLimit(2), large: pLimit(1)};
sharp.cache(false);
sharp.concurrency(1);

function refuseAsDamaged(): never {
  throw new Refusal(422, 'file_damaged');
}

/** A progressive JPEG or interlaced PNG is decoded whole, at up to two bytes for each sample. */
function exceedsDecodeMemory({isProgressive, width, height, channels}: Metadata): boolean {
  return isProgressive && width * height * channels * 2 > MAX_DECODE_BYTES;
}

/**
 * Decoding also validates the image. One that exceeds `MAX_DECODE_BYTES` gets no thumbnail, and is
 * only checked for truncation, by the end marker in `tail`.
 */
async function createThumbnail(path: string, tail: string): Promise<Buffer | null> {
  const image = sharp(path, {limitInputPixels: false, autoOrient: true});
  const metadata = await image.metadata().catch(refuseAsDamaged);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > Limits.filePixels) {
    throw new Refusal(413, 'file_too_large');
  }
  if (exceedsDecodeMemory(metadata)) {
    const isTruncated = metadata.format === 'jpeg' && !tail.includes(JPEG_END_MARKER);
    return isTruncated ? refuseAsDamaged() : null;
  }
  image.resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, {fit: 'inside', withoutEnlargement: true});
  const limitConcurrency = pixelCount > RECEIPT_PIXELS ? decodeQueues.large : decodeQueues.small;
  return limitConcurrency(() => image.toBuffer()).catch(refuseAsDamaged);
}

async function textAt(path: string, start: number): Promise<string> {
  return (await buffer(createReadStream(path, {start, end: start + EDGE_BYTES}))).toString(
    'latin1',
  );
}

/** Validates the file at `path` by its content. Rejects with a `Refusal` if it is invalid. */
export async function inspectFile(path: string): Promise<SoundFile> {
  const {size} = await stat(path);
  if (size === 0) {
    throw new Refusal(422, 'file_empty');
  }
  const head = await textAt(path, 0);
  const format = FORMATS.find(({magicBytes}) => head.startsWith(magicBytes));
  if (!format) {
    throw new Refusal(415, 'file_type');
  }
  const tail = await textAt(path, Math.max(size - EDGE_BYTES, 0));
  if (format.endPattern && !format.endPattern.test(tail)) {
    refuseAsDamaged();
  }
  const thumbnail = format.extension === 'pdf' ? null : await createThumbnail(path, tail);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return {path, size, thumbnail, key: mediaKeyFor(hash.digest('hex'), format.extension)};
}
