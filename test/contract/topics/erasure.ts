import {admin, anonymous, colleague, hire, manager, owner} from '../support/firm';
import {
  entityOf,
  idsOf,
  march,
  newApplication,
  newDeletionRequest,
  newEntry,
  newExpense,
  newReport,
  newTimesheet,
  newUser,
  pathOf,
} from '../support/records';
import {attempt, conflictWith, NOT_FOUND, refusal, syncClock} from '../support/refusals';
import {activeProject, sign, timesheetAt} from '../support/work';

const FORMER = 'Former staff member';

test('a person asks for deletion once', async () => {
  const person = await hire('none');

  const request = await person.save(newDeletionRequest());

  expect(request).toMatchObject({
    userId: person.id,
    status: 'open',
    requestedAt: expect.any(String),
  });
  expect(await attempt(person, newDeletionRequest())).toMatchObject(conflictWith(request));
});

describe('completing a deletion request', () => {
  let leaver, project, account, entries, receipts, going, staying, sheets, since, request;

  async function claim(receiptKeys, decision?) {
    const expense = await leaver.save(newExpense(project, {status: 'submitted', receiptKeys}));
    return decision ? manager.save(expense, decision) : expense;
  }

  beforeAll(async () => {
    leaver = await hire('engineer');
    account = await admin.find(leaver);
    project = await activeProject([leaver, owner, colleague]);
    entries = [newEntry({personId: leaver.id, personName: leaver.name})];
    receipts = {unshared: await leaver.uploadReceipt(), shared: await leaver.uploadReceipt()};
    going = [
      await leaver.save(newReport(project)),
      await leaver.save(newExpense(project)),
      await leaver.save(newTimesheet(project)),
      await leaver.save(newApplication({type: 'petrol', vehicleReg: 'SV25 KLM'})),
      await claim(Object.values(receipts), {status: 'rejected', rejectReason: 'Personal'}),
    ];
    staying = [
      await leaver.save(newReport(project, {date: march(4), status: 'submitted'})),
      await claim([]),
      await claim([receipts.shared], {status: 'approved'}),
    ];
    sheets = {};
    for (const status of ['draft', 'prepared', 'approved', 'customer_signed']) {
      sheets[status] = await timesheetAt(status, project, {entries});
    }
    const asked = await leaver.save(newDeletionRequest());
    since = await syncClock();
    request = await admin.save(asked, {status: 'done'});
  });

  test('erases the name and email, in the history too, and frees the email', async () => {
    expect(await admin.list('users', {since})).toMatchObject([
      {id: leaver.id, name: FORMER, email: null, active: false},
    ]);
    const history = JSON.stringify(await admin.history(leaver));
    expect(history).not.toContain(leaver.name);
    expect(history).not.toContain(leaver.email);
    expect((await admin.save(newUser({email: leaver.email}))).email).toBe(leaver.email);
  });

  test('ends every way in', async () => {
    const {email, password, refreshToken} = leaver;

    expect(await leaver.fetch('/me')).toMatchObject(refusal(401));
    expect(await anonymous.post('/auth/refresh', {refreshToken})).toMatchObject(refusal(401));
    expect(await anonymous.post('/auth/login', {email, password})).toMatchObject(refusal(401));
    expect(await admin.post(`/users/${leaver.id}/password-reset`)).toMatchObject(refusal(409));
  });

  test('reports the erased account to the user’s own tokens', async () => {
    const {refreshToken} = leaver;
    const expected = refusal(401, {code: 'deactivated', user: {email: null, active: false}});

    expect(await leaver.fetch('/me')).toMatchObject(expected);
    expect(await anonymous.post('/auth/refresh', {refreshToken})).toMatchObject(expected);
  });

  test('redacts the name from the text of a late write', async () => {
    const expense = await owner.save(newExpense(project, {description: `Taxi for ${leaver.name}`}));

    expect(expense.description).toBe(`Taxi for ${FORMER}`);
  });

  test('removes drafts, card applications and rejected expenses from other devices', async () => {
    for (const record of going) {
      expect((await admin.pull(entityOf(record.id), {since})).removed).toContain(record.id);
      expect(await admin.fetch(`${pathOf(record)}/history`)).toMatchObject(NOT_FOUND);
    }
    expect(await admin.fetch(`/media/${receipts.unshared}`)).toMatchObject(NOT_FOUND);
  });

  test('keeps submitted reports, and submitted or approved expenses with their receipts', async () => {
    expect(await Promise.all(staying.map(record => manager.find(record)))).toEqual(staying);
    expect((await manager.fetch(`/media/${receipts.shared}`)).status).toBe(200);
  });

  test('keeps a signed timesheet whole, so that the customer can still sign it', async () => {
    const {sheet, signatures} = sheets.approved;
    expect(await owner.find(sheet)).toEqual(sheet);

    const customer = await sign(owner, sheet, 'customer');

    const latest = (await owner.history(sheet)).at(-1);
    expect(latest.record).toEqual({...sheet, status: 'customer_signed'});
    expect(idsOf(latest.signatures)).toEqual(idsOf([...signatures, customer]));
  });

  test('replaces the name on an unsigned timesheet, also on one that arrives late', async () => {
    const {sheet} = sheets.draft;
    const renamed = (await owner.list('timesheets', {since})).find(({id}) => id === sheet.id);

    const late = await owner.save(newTimesheet(project, {entries}));

    expect([renamed, late]).toMatchObject(Array(2).fill({entries: [{personName: FORMER}]}));
    expect(renamed.contentHash).not.toBe(sheet.contentHash);
    expect(JSON.stringify(await owner.history(sheet))).not.toContain(leaver.name);
  });

  test.each([
    ['prepared', {status: 'draft', statusReason: 'Tuesday is missing'}],
    ['customer_signed', {workSummary: 'Rewritten'}],
  ])('replaces the name once a %s timesheet is a draft again', async (status, change) => {
    const {sheet, clearsSignatureIds} = sheets[status];

    const draft = await manager.save(sheet, {...change, clearsSignatureIds});

    expect(draft.entries).toMatchObject([{personName: FORMER}]);
    expect(draft.contentHash).not.toBe(sheet.contentHash);
    expect((await owner.history(sheet)).at(-2).record).toEqual(sheet);
  });

  test('cannot be undone by a late write', async () => {
    const application = going.find(record => 'vehicleReg' in record);

    expect(await attempt(admin, account, {role: 'manager'})).toMatchObject(refusal(409));
    expect(await attempt(admin, await admin.find(leaver), {active: true})).toMatchObject(
      refusal(409),
    );
    expect(await attempt(admin, application, {status: 'under_review'})).toMatchObject(NOT_FOUND);
    expect(await attempt(admin, request, {status: 'open'})).toMatchObject(conflictWith(request));
  });
});
