import type {TransferRequest, Transfers} from '../../../src/services/device';
import {readBlob} from './blobs';
import type {Link} from './network';

export function createTransfers(link: Link): Transfers {
  // XMLHttpRequest, because fetch reports no upload progress.
  function send({url, headers, signal, onProgress}: TransferRequest, form?: FormData) {
    return new Promise<{status: number; body: Blob}>((resolve, reject) => {
      const guarded = link.guard(signal);
      guarded.throwIfAborted();

      const request = new XMLHttpRequest();
      request.open(form ? 'POST' : 'GET', url);
      request.responseType = 'blob';
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      // The browser's one cache would hand a file from one phone to the next.
      request.setRequestHeader('Cache-Control', 'no-cache');
      (form ? request.upload : request).onprogress = ({loaded, total}: ProgressEvent) =>
        onProgress(total ? loaded / total : 0);
      request.onload = () => resolve({status: request.status, body: request.response});
      request.onerror = () => reject(new TypeError('Network request failed'));
      request.onabort = () => reject(guarded.reason);
      guarded.onabort = () => request.abort();
      request.send(form);
    });
  }

  return {
    async upload({uri, fileName, mimeType, ...request}) {
      const form = new FormData();
      form.append('file', new File([await readBlob(uri)], fileName, {type: mimeType}));
      const {status, body} = await send(request, form);
      return {status, body: await body.text()};
    },
    async download(request) {
      const {status, body} = await send(request);
      return {status, uri: URL.createObjectURL(body)};
    },
  };
}
