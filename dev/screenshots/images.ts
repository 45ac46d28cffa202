import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {ROOT} from '../settings';

const OUTPUT_DIRECTORY = path.join(ROOT, 'docs/images');
const BACKGROUND_COLOR = '#D5DFE6';
const GAP = 36;
const CORNER_RADIUS = 32;

/** Writes a PNG with a palette to keep the file small. */
export async function saveImage(fileName: string, image: Buffer): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp(image)
    .png({palette: true, effort: 10, dither: 0})
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

/** Places `screenshots`, which must be of equal size, in a row with rounded corners. */
export async function composeStrip(screenshots: Buffer[]): Promise<Buffer> {
  const {width, height} = await sharp(screenshots[0]).metadata();
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{input: cornerMask, blend: 'dest-in'}])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const background = sharp({
    create: {
      width: GAP + screenshots.length * (width + GAP),
      height: height + 2 * GAP,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  });
  return background.composite(layers).png().toBuffer();
}
