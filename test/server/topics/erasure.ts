import {connect} from '../../../server/src/database/connect';
import {searchHistory} from '../../../server/src/writing/erasureSearch';
import {admin, changeAccount, colleague, hire, manager, owner} from '../../contract/support/firm';
import {writeOf} from '../../contract/support/person';
import {
  entryFor,
  march,
  newApplication,
  newDeletionRequest,
  newExpense,
  newReport,
  newTimesheet,
} from '../../contract/support/records';
import {activeProject, sign, timesheetAt} from '../../contract/support/work';
import {cluster, queryDatabase} from '../support/cluster';

const SIGNED_STATUSES = ['prepared', 'approved', 'customer_signed'];

function isPartOfSignedTimesheet(table, row) {
  const [entity, record] = table === 'history' ? [row.entity, row.record] : [table, row];
  return (
    entity === 'signatures' || (entity === 'timesheets' && SIGNED_STATUSES.includes(record.status))
  );
}

/** Returns the tables with a row that contains one of `terms`, in any letter case. */
async function searchAllTables(terms) {
  const tables = await queryDatabase(`select tablename from pg_tables where schemaname = 'public'`);
  const locations = new Set();
  for (const {tablename} of tables) {
    for (const {row} of await queryDatabase(`select to_json(t) as row from ${tablename} t`)) {
      const text = JSON.stringify(row).toLowerCase();
      if (terms.some(term => text.includes(term.toLowerCase()))) {
        locations.add(isPartOfSignedTimesheet(tablename, row) ? 'signed timesheets' : tablename);
      }
    }
  }
  return [...locations].sort();
}

describe('after an erasure', () => {
  const identity = {name: 'Zofia Żółkiewska', email: 'zofia@example.com', vehicleReg: 'WX71 ZQK'};
  const text = 'ZOFIA ŻÓŁKIEWSKA (Zofia@example.com) drove wx71zqk';
  let user, terms, project, entries, colleagueDraft, signed, receiptKeys, locationsBefore;

  beforeAll(async () => {
    user = await hire('engineer');
    terms = [user.name, user.email, ...Object.values(identity), 'wx71zqk'];
    await changeAccount(user, identity);
    project = await manager.save(await activeProject([user, owner, colleague]), {location: text});

    const application = await user.save(newApplication({...identity, type: 'petrol'}));
    await admin.save(application, {status: 'under_review', adminNote: text});

    receiptKeys = [await user.uploadReceipt(), await user.uploadReceipt()];
    const expenseFields = {status: 'submitted', description: text};
    const expense = await user.save(
      newExpense(project, {...expenseFields, receiptKeys: [receiptKeys[0]]}),
    );
    await manager.save(expense, {status: 'rejected', rejectReason: text});
    await user.save(newExpense(project, expenseFields));

    const report = await user.save(newReport(project, {status: 'submitted', workSummary: text}));
    colleagueDraft = await colleague.save(newReport(project, {description: text}));

    entries = [entryFor(report)];
    await sign(user, await user.save(newTimesheet(project, {entries})), 'prepared_by', {
      signerName: identity.name,
    });
    await timesheetAt('draft', project, {entries});
    signed = await timesheetAt('customer_signed', project, {entries, workSummary: text});

    locationsBefore = await searchAllTables(terms);
    await admin.save(await user.save(newDeletionRequest()), {status: 'done'});
  });

  test('the names, emails and vehicle registration are only in signed timesheets', async () => {
    expect(locationsBefore).toEqual([
      'card_applications',
      'expenses',
      'history',
      'projects',
      'reports',
      'signed timesheets',
      'timesheets',
      'users',
    ]);
    expect(await searchAllTables(terms)).toEqual(['signed timesheets']);
  });

  test('the bytes of rejected and unattached receipts are deleted', async () => {
    const chunks = await queryDatabase('select key from media_chunks where key = any($1)', [
      receiptKeys,
    ]);

    expect(chunks).toEqual([]);
  });

  test.each([
    ['a stale edit of a report', () => colleague.save(colleagueDraft, {hours: 9})],
    ['a stale edit of a project', () => manager.save(project, {endDate: march(31)})],
    ['a new report', () => owner.save(newReport(project, {recommendations: text}))],
    ['a new expense', () => owner.save(newExpense(project, {description: text}))],
    ['a new card application', () => manager.save(newApplication({justification: text}))],
    ['a timesheet built from cached reports', () => owner.save(newTimesheet(project, {entries}))],
    [
      'voiding a signed timesheet',
      () => {
        const {sheet, clearsSignatureIds} = signed;
        return manager.save(sheet, {status: 'void', statusReason: text, clearsSignatureIds});
      },
    ],
  ])('%s does not store the erased terms again', async (_title, sendWrite) => {
    await sendWrite();

    expect(await searchAllTables(terms)).toEqual(['signed timesheets']);
  });

  test('a late write keeps the rest of its text', async () => {
    const expense = await owner.save(newExpense(project, {description: text}));

    expect(expense.description).toBe('Former staff member ([erased]) drove [erased]');
  });
});

describe('an erased name', () => {
  test('is redacted from a write in the same transaction as the erasure', async () => {
    const user = await hire('engineer');
    const request = await user.save(newDeletionRequest());

    const replies = await admin.batch([
      writeOf(request, {status: 'done'}),
      writeOf(newApplication({justification: `Replaces the card of ${user.name}`})),
    ]);

    expect(replies[1].body.justification).toBe('Replaces the card of Former staff member');
  });

  test('can be used on a project once a manager enters it as the vessel', async () => {
    const user = await hire('engineer');
    await admin.save(await user.save(newDeletionRequest()), {status: 'done'});
    const site = `MV ${user.name}`;

    const project = await manager.save(await activeProject(), {site});

    expect(await owner.save(newTimesheet(project))).toMatchObject({heading: {site}});
  });
});

describe('a search that resumes the one made before the write lock', () => {
  let db, user, project;

  beforeAll(() => {
    db = connect(cluster.server.databaseUrl);
  });

  afterAll(() => db.destroy());

  beforeEach(async () => {
    user = await hire('engineer');
    project = await activeProject();
  });

  test('finds a record that was written between the searches', async () => {
    const previousSearch = await searchHistory(db, user.id);
    const report = await owner.save(newReport(project, {description: user.name}));

    const {matches} = await searchHistory(db, user.id, previousSearch);

    expect(matches).toEqual([
      {entity: 'users', recordId: user.id},
      {entity: 'reports', recordId: report.id},
    ]);
  });

  test('finds older records with a name that the user was given between the searches', async () => {
    const report = await owner.save(newReport(project, {description: 'Met Ines Varga'}));
    const previousSearch = await searchHistory(db, user.id);
    await changeAccount(user, {name: 'Ines Varga'});

    const {matches} = await searchHistory(db, user.id, previousSearch);

    expect(matches).toContainEqual({entity: 'reports', recordId: report.id});
  });
});
