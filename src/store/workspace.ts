import type {Refusal} from '@leadline/domain';
import {createApi} from '../services/api';
import type {Device} from '../services/device';
import {createMedia} from './media';
import {createOutboxActions} from './outbox/actions';
import {createOwnVersions} from './outbox/ownVersions';
import {openLedger} from './persistence/ledger';
import {draftDropped, draftKept, type FormDraft} from './slices/forms';
import type {Session} from './slices/session';
import {startSync} from './sync';
import {fetchOldExpenses} from './sync/oldProjects';
import {setAsideIfRestored} from './sync/recovery';

interface WorkspaceOptions {
  device: Device;
  session: Session;
  now(): number;
  onSignInEnded(refusal: Refusal): void;
}

/** Everything that one signed-in person has on this device, and all that screens can do with it. */
export async function openWorkspace({device, session, now, onSignInEnded}: WorkspaceOptions) {
  const ledger = await openLedger(device, session);
  const api = createApi({device, userId: session.user.id, now, onSignInEnded});
  const context = {device, ledger, api, now};
  const media = createMedia(context);
  const ownVersions = createOwnVersions();
  const {syncNow, loadOldProjects, stop} = startSync(context, media, ownVersions);

  /** After this the workspace stores nothing more. */
  async function suspend(): Promise<void> {
    stop();
    await ledger.close();
    await api.releaseKeychain();
  }

  return {
    store: ledger.store,
    api,
    syncNow,
    loadOldProjects,
    fetchOldExpenses: (projectIds: string[]) => fetchOldExpenses(context, projectIds),
    suspend,
    ...createOutboxActions(context, media, ownVersions, syncNow),
    keepFile: media.keep,
    openFile: media.openFile,
    keepFormDraft: (key: string, draft: FormDraft) => ledger.commit(draftKept({key, ...draft})),
    dropFormDraft: (key: string) => ledger.commit(draftDropped(key)),

    /** `serverEpoch` comes with a refused refresh. If this rejects, the workspace is still open. */
    async close(serverEpoch?: string): Promise<void> {
      await ledger.transact(state => setAsideIfRestored(state, serverEpoch));
      await suspend();
      // Files left behind go when this person next syncs.
      await media.close().catch(() => {});
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
