import {execFileSync} from 'node:child_process';
import {createThrowawayDatabase} from '../../../dev/localDatabase';
import {newJpeg} from '../../contract/support/files';
import {hire} from '../../contract/support/firm';
import {newExpense} from '../../contract/support/records';
import {activeProject} from '../../contract/support/work';
import {createFakePhone} from '../../fakeDevice';
import {createHttpTransport} from '../../simulation/backends/httpTransport';
import {launchStore, signedInStore} from '../../support/store';
import {waitUntil} from '../../support/waitUntil';
import {cluster} from '../support/cluster';
import {runCommand, spawnServer} from '../support/processes';

const createPhone = server => createFakePhone(createHttpTransport(server.url));

function syncUntilOutboxIsEmpty(app) {
  return waitUntil(async () => {
    await app.workspace.syncNow();
    return app.outbox.items.length === 0;
  });
}

async function submitExpense(app, project) {
  const receiptBytes = await newJpeg();
  const receiptKey = await app.workspace.keepFile(app.phone.addTemporary(receiptBytes), 'jpg');
  const {id} = await app.workspace.save(
    'expenses',
    newExpense(project, {status: 'submitted', receiptKeys: [receiptKey]}),
  );
  await syncUntilOutboxIsEmpty(app);
  return {id, receiptBytes};
}

describe('after pg_dump, pg_restore and after-restore', () => {
  let user, phone, beforeBackup, afterBackup, restoredDatabase, restoredServer;

  beforeAll(async () => {
    user = await hire('engineer');
    const project = await activeProject([user]);
    phone = createPhone(cluster.processes[0]);
    const app = await signedInStore(phone, user);

    beforeBackup = await submitExpense(app, project);
    const dump = execFileSync('pg_dump', ['--format=custom', cluster.server.databaseUrl], {
      maxBuffer: Infinity,
    });
    afterBackup = await submitExpense(app, project);
    await app.launcher.stop();

    restoredDatabase = await createThrowawayDatabase();
    const restoreOptions = ['--no-owner', '--single-transaction', '--dbname', restoredDatabase.url];
    execFileSync('pg_restore', restoreOptions, {input: dump});
    await runCommand(restoredDatabase.url, 'afterRestore');
    restoredServer = await spawnServer(restoredDatabase.url);
    phone.device.network.serverUrl = restoredServer.url;
  }, 120_000);

  afterAll(async () => {
    await restoredServer?.stop();
    await restoredDatabase?.drop();
  });

  async function downloadReceiptOnNewPhone(expenseId) {
    const app = await signedInStore(createPhone(restoredServer), user);
    const [receiptKey] = app.table('expenses')[expenseId].receiptKeys;
    return app.phone.bytesAt(await app.workspace.openFile(receiptKey));
  }

  test('a receipt in the backup has its original bytes', async () => {
    expect(await downloadReceiptOnNewPhone(beforeBackup.id)).toEqual(beforeBackup.receiptBytes);
  });

  test('a token in the backup is no longer valid', async () => {
    const headers = {Authorization: `Bearer ${user.accessToken}`};

    expect((await fetch(`${restoredServer.url}/me`, {headers})).status).toBe(401);
  });

  test('a phone offers to resend the expense that the backup lacks, with its receipt', async () => {
    const app = await launchStore(phone);
    await waitUntil(() => app.launcher.getPhase().name === 'signedOut');
    await app.launcher.signIn({email: user.email, password: user.password});
    await app.workspace.syncNow();
    expect(app.outbox.notices).toMatchObject([{kind: 'missing', record: {id: afterBackup.id}}]);

    await app.workspace.resendMissing();
    await syncUntilOutboxIsEmpty(app);

    expect(await downloadReceiptOnNewPhone(afterBackup.id)).toEqual(afterBackup.receiptBytes);
  });
});
