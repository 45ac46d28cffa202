import {createFakePhone, fakeJpeg, fakePng} from '../fakeDevice';
import {anExpense, createFirm} from '../support/firm';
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
        receiptKeys.push(await app.workspace.keepFile(phone.addTemporary(fakeJpeg(label)), 'jpg'));
      }
      await app.workspace.save('expenses', anExpense({receiptKeys, ...fields}));
      return receiptKeys;
    },

    async signSheet(role: string, id = role) {
      const imageKey = await app.workspace.keepFile(phone.addTemporary(fakePng(id)), 'png');
      const signature = buildSignature(app.table('timesheets').sheet, {id, role, imageKey});
      return app.workspace.save('signatures', signature);
    },
  };
}

function buildSignature({id: timesheetId, contentHash, revision}, fields) {
  return {timesheetId, contentHash, revision, signerName: 'Signer', ...fields};
}

/** Signs from another device. */
export function signOnServer(api, userId: string, role: string) {
  const imageKey = api.as(userId).upload(fakePng(role));
  const signature = buildSignature(api.tables.timesheets.sheet, {id: role, role, imageKey});
  return api.as(userId).put('signatures', signature);
}

export const setRole = (api, id: string, role: string) => api.as('helen').put('users', {id, role});

export const setAssignees = (api, assigneeIds: string[]) =>
  api.as('priya').put('projects', {id: 'harbour', assigneeIds});

export const listRequests = (api, path: string) => api.requests.filter(call => call.path === path);

/** Makes `method` reject for keys that match `pattern`, until the returned spy is restored. */
export function failStorage(phone, method: string, pattern = /./) {
  const original = phone.device.storage[method];
  return jest.spyOn(phone.device.storage, method).mockImplementation(async (key, value) => {
    if (pattern.test(key)) {
      throw new Error(`Injected failure of ${method} for key ${key}.`);
    }
    return original(key, value);
  });
}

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
