import {Refusal} from '@leadline/domain';
import {finishAll} from '../../services/concurrency';
import type {Context} from '../context';
import type {Media} from '../media';
import {filesToSend, unsentFilesOf} from '../outbox/order';
import {uploadEnded, uploadMoved} from '../slices/link';
import {fileUploaded, writesRefused} from '../slices/outbox';
import {isAboutTheWrite} from './push';

// The second keeps the link full while the first waits for its reply. More would only lose more
// half-sent bytes to a dropout.
const PARALLEL_UPLOADS = 2;

/** Uploads every pending file, and calls `sendRecords` after the last file of each record. */
export async function uploadFiles(
  {api, ledger}: Context,
  media: Media,
  sendRecords: () => Promise<void>,
): Promise<void> {
  const {dispatch} = ledger.store;
  const claimedKeys = new Set<string>();
  const recordRequests: Promise<void>[] = [];

  function listItemsWithFile(key: string) {
    const {outbox, cache} = ledger.stored();
    return outbox.items
      .map(item => ({id: item.id, unsentKeys: unsentFilesOf(item, outbox, cache.tables)}))
      .filter(({unsentKeys}) => unsentKeys.includes(key));
  }

  function findNextKey(): string | undefined {
    const {outbox, cache, session} = ledger.stored();
    const pendingKeys = session.user.mustChangePassword ? [] : filesToSend(outbox, cache.tables);
    return pendingKeys.find(key => !claimedKeys.has(key));
  }

  async function uploadFile(key: string): Promise<void> {
    const uri = await media.locate(key);
    // A file that is not on this device came from another one. The server checks that it has it.
    if (uri) {
      await api.upload(key, uri, fraction => dispatch(uploadMoved({key, fraction})));
    }
    let completesRecord = false;
    await ledger.transact(() => {
      completesRecord = listItemsWithFile(key).some(({unsentKeys}) => unsentKeys.length === 1);
      return [fileUploaded(key)];
    });
    if (completesRecord) {
      const request = sendRecords();
      // Its failure is reported once the uploads end.
      request.catch(() => {});
      recordRequests.push(request);
    }
  }

  async function runWorker(): Promise<void> {
    for (let key = findNextKey(); key; key = findNextKey()) {
      claimedKeys.add(key);
      try {
        await uploadFile(key);
      } catch (error) {
        if (!(error instanceof Refusal && isAboutTheWrite(error))) {
          throw error;
        }
        const ids = listItemsWithFile(key).map(({id}) => id);
        await ledger.commit(writesRefused({ids, reason: error.body}));
      } finally {
        dispatch(uploadEnded(key));
      }
      // A failed key stays claimed, so that the other worker continues with the remaining files.
      claimedKeys.delete(key);
    }
  }

  await finishAll(Array.from({length: PARALLEL_UPLOADS}, runWorker)).finally(() =>
    finishAll(recordRequests),
  );
}
