import {createFakePhone, fakeJpeg, fakePng} from '../fakeDevice';
import {anExpense, createFirm} from '../support/firm';
import {buildSignature} from '../support/remoteEdits';
import {launchStore, signedInStore} from '../support/store';

// redux-persist logs each failed write outside production builds.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.useFakeTimers({now: Date.parse('2026-06-15T09:00:00Z')});
});

afterEach(() => jest.restoreAllMocks());

/** A fake API and one phone on which `userId` has signed in and synced. */
export async function createFixture(userId: string, settings = {}) {
  const firm = await createFirm(settings);
  const phone = createFakePhone(firm.api);
  let app = await signedInStore(phone, firm[userId]);

  const keepFile = (bytes: Buffer, extension: string) =>
    app.workspace.keepFile(phone.addTemporary(bytes), extension);

  return {
    api: firm.api,
    phone,
    get launcher() {
      return app.launcher;
    },
    get phase() {
      return app.launcher.getPhase();
    },
    get workspace() {
      return app.workspace;
    },
    get state() {
      return app.state;
    },
    get outbox() {
      return app.outbox;
    },
    keepFile,
    getTable: entity => app.table(entity),
    save: (entity, edit) => app.workspace.save(entity, edit),
    syncNow: () => app.workspace.syncNow(),

    async reconnect() {
      phone.setConnected(true);
      await app.workspace.syncNow();
    },

    async relaunch() {
      await app.launcher.stop();
      app = await launchStore(phone);
    },

    async signIn(nextUserId = userId) {
      const {email, password} = firm[nextUserId];
      await app.launcher.signIn({email, password});
      await app.workspace.syncNow();
    },

    /** Returns the receipts' media keys. */
    async saveExpenseWithPhotos(labels: string[], fields = {}) {
      const receiptKeys = [];
      for (const label of labels) {
        receiptKeys.push(await keepFile(fakeJpeg(label), 'jpg'));
      }
      await app.workspace.save('expenses', anExpense({receiptKeys, ...fields}));
      return receiptKeys;
    },

    async signSheet(role: string, id = role) {
      const imageKey = await keepFile(fakePng(id), 'png');
      const signature = buildSignature(app.table('timesheets').sheet, {id, role, imageKey});
      return app.workspace.save('signatures', signature);
    },
  };
}

/** Moves the clock without firing timers. */
export const advanceClock = (durationMs: number) => jest.setSystemTime(Date.now() + durationMs);

export const listRequests = (api, path: string) => api.requests.filter(call => call.path === path);

/** Replaces the response to each later pull of `entity` with a 500. */
export function failPages(app, entity: string) {
  const {batch} = app.workspace.api;
  app.workspace.api.batch = async (calls, timeoutMs) => {
    const replies = await batch(calls, timeoutMs);
    return calls.map((call, index) =>
      call.path.startsWith(`/${entity}?`) ? {status: 500} : replies[index],
    );
  };
}
