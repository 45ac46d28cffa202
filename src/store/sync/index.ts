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

/** Records and files travel in separate lanes, so that no record waits behind another's photos. */
export function startSync(context: Context, media: Media, ownVersions: OwnVersions) {
  const inRecordLane = createQueue();
  const exchange = createExchange(context, ownVersions);
  const exchangeRecords = coalesce(() => inRecordLane(exchange));
  const sendFiles = coalesce(() => uploadFiles(context, media, exchangeRecords));
  const prefetchSignatures = coalesce(media.prefetchSignatures);

  const scheduler = startScheduler(context, async () => {
    const exchanged = exchangeRecords();
    // One write that the server stumbles on must not hold back every file.
    await exchanged.catch(error => (error instanceof PartlyFailed ? undefined : exchanged));
    await finishAll([exchanged, sendFiles(), prefetchSignatures()]);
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
      await inRecordLane(() => cacheOldProjects(context, listUnloadedIds()));
    }
  }

  return {...scheduler, loadOldProjects};
}
