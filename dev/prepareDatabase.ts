import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {put, type Account, type Firm, type RecordOf} from '@leadline/domain';
import {
  applyWrite,
  connect,
  hashPassword,
  inspectFile,
  migrate,
  setPassword,
  storeFile,
  withLedger,
  type Ledger,
} from '@leadline/server';
import {subDays} from 'date-fns/subDays';
import {LOGINS} from './logins';
import {sampleStory} from './sample';
import type {Writer} from './sample/story';

/** No account at all, the test logins alone, or the logins and the sample firm's work. */
export type StartingData = 'empty' | 'logins' | 'sample';

async function addLogins(ledger: Ledger): Promise<void> {
  const at = subDays(new Date(), 300).toISOString();
  for (const [id, {password, ...details}] of Object.entries(LOGINS)) {
    const account: Account = {
      ...details,
      id,
      version: 1,
      createdAt: at,
      updatedAt: at,
      active: true,
      mustChangePassword: true,
    };
    await ledger.add([put('users', account, 'created')], {byUserId: null, at});
    const hash = await hashPassword(password);
    await setPassword(ledger, {userId: id, hash, isTemporary: false}, {byUserId: id, at});
  }
}

function writerOn(ledger: Ledger, firm: Firm, userId: string, at: Date): Writer {
  return {
    async put(entity, id, body) {
      const write = {method: 'PUT', userId, entity, id, body} as const;
      const stored = await applyWrite(ledger, write, {firm, now: at.toISOString()});
      return stored as RecordOf<typeof entity>;
    },
    async upload(bytes) {
      const folder = await mkdtemp(path.join(tmpdir(), 'leadline-sample-'));
      try {
        const file = path.join(folder, 'upload');
        await writeFile(file, bytes);
        const inspected = await inspectFile(file);
        await storeFile(ledger.db, userId, inspected);
        return inspected.key;
      } finally {
        await rm(folder, {recursive: true});
      }
    },
  };
}

/** Migrates, and fills a database that has no users. One transaction holds it all, or none of it. */
export async function prepareDatabase(url: string, data: StartingData, firm: Firm): Promise<void> {
  const db = connect(url);
  try {
    await migrate(db);
    await withLedger(db, async ledger => {
      const anyUser = ledger.db.selectFrom('users').select('id').limit(1);
      if (data === 'empty' || (await anyUser.executeTakeFirst())) {
        return;
      }
      await addLogins(ledger);
      if (data === 'sample') {
        await sampleStory().play((by, at) => writerOn(ledger, firm, by, at));
      }
    });
  } finally {
    await db.destroy();
  }
}
