import type {Pdf} from '../../../src/services/device';
import {withPdfDocument} from './pdfDocument';
import {PdfViewer} from './PdfViewer';

// A phone prints with no connection. Asking from a shared worker keeps that true while the
// browser's developer tools hold this page offline.
const printer = new SharedWorker(new URL('./printWorker.ts', import.meta.url));

function print(html: string): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const {port1: replies, port2: replyTo} = new MessageChannel();
    replies.onmessage = ({data}: MessageEvent<Blob | Error>) =>
      data instanceof Blob ? resolve(data) : reject(data);
    printer.port.postMessage(html, [replyTo]);
  });
}

export const pdf: Pdf = {
  async render(html) {
    const uri = URL.createObjectURL(await print(html));
    return {uri, pageCount: await withPdfDocument(uri, ({numPages}) => numPages)};
  },
  Viewer: PdfViewer,
};
