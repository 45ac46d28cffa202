import type {FileUri} from '../../../src/services/device';

/** Files are object URLs here. Reading a discarded one rejects, like a missing file. */
export async function readBlob(uri: FileUri): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function drawJpeg(
  picture: CanvasImageSource,
  {width, height, quality}: {width: number; height: number; quality: number},
): Promise<FileUri> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG would turn transparency black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg', quality}));
}
