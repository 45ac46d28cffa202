import type {Photos} from '../../../src/services/device';
import {drawJpeg, readBlob} from './blobs';

export const photos: Photos = {
  pick(limit) {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: 'image/*', multiple: limit > 1, hidden: true});
    document.body.append(input);
    return new Promise(resolve => {
      input.onchange = input.oncancel = () => {
        resolve([...(input.files ?? [])].slice(0, limit).map(file => URL.createObjectURL(file)));
        input.remove();
      };
      input.click();
    });
  },

  async resize(uri, {maxEdge, quality}) {
    // Decoding applies the EXIF orientation, and a canvas carries no metadata over.
    const photo = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxEdge / Math.max(photo.width, photo.height));
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
    return drawJpeg(photo, {
      width: scaled(photo.width),
      height: scaled(photo.height),
      quality,
    }).finally(() => photo.close());
  },
};
