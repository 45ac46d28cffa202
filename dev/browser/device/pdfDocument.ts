import type {PDFDocumentProxy} from 'pdfjs-dist';
import type {FileUri} from '../../../src/services/device';
import {readBlob} from './blobs';

// Fetched at launch and run at first use, so that a browser gone offline can still show a PDF.
const workerScript = readBlob(
  new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url).href,
).then(URL.createObjectURL);
// Leaving the page cuts the fetch short. A failure matters only to whoever opens a PDF.
workerScript.catch(() => {});

/** Opens a PDF with pdf.js for as long as `read` runs. */
export async function withPdfDocument<Result>(
  uri: FileUri,
  read: (pdf: PDFDocumentProxy) => Result | Promise<Result>,
): Promise<Result> {
  const pdfjs = await import(/* webpackMode: 'eager' */ 'pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = await workerScript;
  const task = pdfjs.getDocument({data: await (await readBlob(uri)).arrayBuffer()});
  try {
    return await read(await task.promise);
  } finally {
    await task.destroy();
  }
}
