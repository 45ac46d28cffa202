import {mediaTypeOf, notFound, Refusal} from '@leadline/domain';
import type {Device, FileUri} from '../../device';
import {isSuccess, readReply, Unreachable, withDeadline} from '../reply';
import type {Authorized} from '../tokens';

// Progress counts bytes handed to the system, whose buffers take this long to drain on a poor link.
const STALL_MS = 90_000;

export type MediaSize = 'full' | 'thumb';

export const createMediaEndpoints = (
  {network, transfers, files}: Device,
  authorized: Authorized,
) => ({
  upload: (key: string, uri: FileUri, onProgress: (fraction: number) => void) =>
    authorized(async headers => {
      const {status, body} = await withDeadline(STALL_MS, (signal, keepAlive) =>
        transfers.upload({
          url: `${network.serverUrl}/media`,
          headers,
          signal,
          uri,
          fileName: key,
          mimeType: mediaTypeOf(key),
          onProgress(fraction) {
            keepAlive();
            onProgress(fraction);
          },
        }),
      );
      const storedKey = (readReply(status, body) as {key?: string} | null)?.key;
      if (!storedKey) {
        throw new Unreachable('The upload response has no `key`.');
      }
      if (storedKey !== key) {
        throw new Refusal(422, 'file_damaged');
      }
    }),

  download: (key: string, size: MediaSize) =>
    authorized(async (headers): Promise<FileUri> => {
      const url = `${network.serverUrl}/media/${key}${size === 'thumb' ? '?size=thumb' : ''}`;
      const {status, uri} = await withDeadline(STALL_MS, (signal, onProgress) =>
        transfers.download({url, headers, signal, onProgress}),
      );
      if (isSuccess(status)) {
        return uri;
      }
      await files.discardTemporary(uri);
      if (status === 401) {
        throw new Refusal(401, 'signed_out');
      }
      throw status === 403 || status === 404 ? notFound() : new Unreachable(`HTTP ${status}`);
    }),
});
