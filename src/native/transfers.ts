import {exists} from '@dr.pogodin/react-native-fs';
import BlobUtil, {type FetchBlobResponse, type StatefulPromise} from 'react-native-blob-util';
import type {TransferRequest, Transfers} from '../services/device';
import {toPath, toUri} from './support/fileUri';
import {removeIfPresent, temporaryPath} from './support/paths';

// The caller decides when a transfer has stalled. The library's own minute would cut in first.
const timeout = 10 * 60 * 1000;

type ReportBytes = (done: number, total: number) => void;

async function transfer(
  {signal, onProgress}: TransferRequest,
  start: (report: ReportBytes) => StatefulPromise<FetchBlobResponse>,
) {
  if (signal.aborted) {
    throw new Error('The transfer was aborted');
  }
  const task = start((done, total) => onProgress(total > 0 ? Math.min(done / total, 1) : 0));
  const cancel = () => task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    const reply = await task;
    const {status} = reply.info();
    // Android sends the status in an event of its own, which the body can overtake.
    if (!status) {
      throw new Error('The reply came without a status');
    }
    return {status, reply};
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

export const transfers: Transfers = {
  async upload({uri, fileName, mimeType, ...request}) {
    const path = toPath(uri);
    // Android would send an empty part in its place.
    if (!(await exists(path))) {
      throw new Error(`${fileName} is missing`);
    }
    const form = [{name: 'file', filename: fileName, type: mimeType, data: BlobUtil.wrap(path)}];
    const {status, reply} = await transfer(request, report =>
      BlobUtil.config({timeout})
        .fetch('POST', request.url, request.headers, form)
        .uploadProgress(report),
    );
    return {status, body: await reply.text()};
  },

  async download(request) {
    const path = temporaryPath('download');
    try {
      const {status} = await transfer(request, report =>
        BlobUtil.config({timeout, path})
          .fetch('GET', request.url, request.headers)
          .progress(report),
      );
      return {status, uri: toUri(path)};
    } catch (error) {
      await removeIfPresent(path);
      throw error;
    }
  },
};
