import {coalesce, createQueue, finishAll} from '../../services/concurrency';
import {orStorageFailure} from '../../services/storage';
import type {Context} from '../context';
import type {Media} from '../media';
import type {OwnVersions} from '../outbox/ownVersions';
import {selectUnloadedProjects} from '../selectors';
import {deleteErasedUsersData} from './erasure';
import {createExchange, PartlyFailed} from './exchange';
import {cacheOldProjects} from './oldProjects';
import {startScheduler} from './scheduler';
import {uploadFiles} from './uploads';

/** Records and files are sent independently, so that uploads never delay an unrelated record. */
export function startSync(context: Context, media: Media, ownVersions: OwnVersions) {
  const runExclusive = createQueue();
  const exchange = createExchange(context, ownVersions);
  const exchangeRecords = coalesce(() => runExclusive(exchange));
  const sendFiles = coalesce(() => uploadFiles(context, media, exchangeRecords));
  const prefetchSignatures = coalesce(media.prefetchSignatures);

  const scheduler = startScheduler(context, async () => {
    const pendingExchange = exchangeRecords();
    try {
      await pendingExchange;
    } catch (error) {
      // A single failed write must not block the uploads.
      if (!(error instanceof PartlyFailed)) {
        throw error;
      }
    }
    await finishAll([pendingExchange, sendFiles(), prefetchSignatures()]);
    await media.removeUnusedFiles();
    await orStorageFailure(deleteErasedUsersData(context));
  });

  async function loadOldProjects(projectIds: readonly string[]): Promise<void> {
    const requestedIds = new Set(projectIds);
    const listUnloadedIds = () =>
      selectUnloadedProjects(context.ledger.store.getState())
        .map(({id}) => id)
        .filter(id => requestedIds.has(id));
    while (listUnloadedIds().length > 0) {
      await runExclusive(() => cacheOldProjects(context, listUnloadedIds()));
    }
  }

  return {...scheduler, loadOldProjects};
}
