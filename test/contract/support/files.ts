import {createHash, randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';

// Every file is unlike any other, so that no test inherits the right to read or attach it.

const noise = () => sharp(randomBytes(16 * 16 * 3), {raw: {width: 16, height: 16, channels: 3}});

export const newJpeg = () => noise().jpeg().toBuffer();

export const newPng = () => noise().png().toBuffer();

export const newPdf = async () =>
  Buffer.from(
    [
      '%PDF-1.4',
      `% ${randomUUID()}`,
      '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
      '2 0 obj <</Type /Pages /Kids [] /Count 0>> endobj',
      'trailer <</Root 1 0 R>>',
      '%%EOF\n',
    ].join('\n'),
  );

export const sha256 = data => createHash('sha256').update(data).digest('hex');

export function formWith(bytes, type, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], {type}), 'upload');
  return form;
}
