import {colleague, manager, owner, secondManager} from '../support/firm';
import {at, entryFor, newEntry, newReport, newTimesheet} from '../support/records';
import {
  attempt,
  conflictWith,
  errorAt,
  FORBIDDEN,
  race,
  refusal,
  syncClock,
} from '../support/refusals';
import {activeProject, sign, signatureBy, timesheetAt} from '../support/work';

const attemptToSign = async (person, sheet, role, changes?) =>
  attempt(person, await signatureBy(person, sheet, role), changes);

describe('signing', () => {
  test('three signatures carry a sheet to customer_signed, each with its hash and signer', async () => {
    const {sheet} = await timesheetAt('approved');

    await sign(colleague, sheet, 'customer', {signerName: '佐藤', signerTitle: 'Harbour master'});

    const signatures = await manager.list('signatures', {projectId: sheet.projectId});
    const common = {timesheetId: sheet.id, contentHash: sheet.contentHash, signedAt: at('12:00')};
    expect(signatures).toMatchObject([
      {...common, role: 'prepared_by', signerUserId: owner.id},
      {...common, role: 'approved_by', signerUserId: manager.id},
      {...common, role: 'customer', signerUserId: null, capturedById: colleague.id},
    ]);
    expect(signatures[2]).toMatchObject({signerName: '佐藤', signerTitle: 'Harbour master'});
    const statuses = (await owner.history(sheet)).map(({record}) => record.status);
    expect(statuses).toEqual(['draft', 'prepared', 'approved', 'customer_signed']);
  });

  test('a signature sends the sheet to devices again, with its version and time unmoved', async () => {
    const {sheet} = await timesheetAt('draft');
    const since = await syncClock();

    await sign(owner, sheet, 'prepared_by');

    expect(await manager.list('timesheets', {since})).toEqual([{...sheet, status: 'prepared'}]);
  });

  test.each([
    ['draft', 'approved_by'],
    ['draft', 'customer'],
    ['prepared', 'customer'],
  ])('a %s sheet is not ready for %s', async (status, role) => {
    const {sheet} = await timesheetAt(status);

    const reply = await attemptToSign(manager, sheet, role);

    expect(reply).toMatchObject(refusal(422, {code: 'signing_order'}));
  });

  test('a manager who prepared a sheet needs another to approve it', async () => {
    const sheet = await manager.save(newTimesheet(await activeProject()));
    await sign(manager, sheet, 'prepared_by');

    expect(await attemptToSign(manager, sheet, 'approved_by')).toMatchObject(FORBIDDEN);
    await sign(secondManager, sheet, 'approved_by');
    expect(await manager.find(sheet)).toMatchObject({status: 'approved'});
  });

  test('of two approvers at the same moment, the second is shown the first', async () => {
    const {sheet} = await timesheetAt('prepared');

    const [won, lost] = await race(
      [manager, await signatureBy(manager, sheet, 'approved_by')],
      [secondManager, await signatureBy(secondManager, sheet, 'approved_by')],
    );

    expect(lost).toMatchObject(conflictWith(won.body));
  });

  test('a signature made on content that has since changed is refused', async () => {
    const {sheet} = await timesheetAt('draft');
    await manager.save(sheet, {entries: [newEntry({hours: 12})]});

    expect(await attemptToSign(owner, sheet, 'prepared_by')).toMatchObject(refusal(409));
  });

  test('of a signature and an edit at the same moment, one is refused', async () => {
    const {sheet, clearsSignatureIds} = await timesheetAt('prepared');

    const replies = await race(
      [manager, await signatureBy(manager, sheet, 'approved_by')],
      [owner, sheet, {workSummary: 'Rewritten', clearsSignatureIds}],
    );

    expect(replies).toMatchObject([{status: 200}, refusal(409)]);
  });

  test('a signature needs a name, a hash, a PNG, and a sheet with entries', async () => {
    const {sheet} = await timesheetAt('draft');
    const faults = {signerName: ' ', contentHash: undefined, imageKey: await owner.uploadPdf()};

    for (const [field, value] of Object.entries(faults)) {
      const reply = await attemptToSign(owner, sheet, 'prepared_by', {[field]: value});
      expect(reply).toMatchObject(errorAt(field));
    }
    const emptied = await owner.save(sheet, {entries: []});
    expect(await attemptToSign(owner, emptied, 'prepared_by')).toMatchObject(refusal(422));
  });

  test('a signature sent again is harmless, and one from a fast clock is dated now', async () => {
    const {sheet} = await timesheetAt('draft');
    const signature = await sign(owner, sheet, 'prepared_by', {signedAt: '2999-01-01T00:00:00Z'});

    expect(signature.signedAt <= (await owner.get('/me')).serverTime).toBe(true);
    expect(await attempt(owner, signature)).toEqual({status: 200, body: signature});
  });
});

describe('a report on two prepared timesheets', () => {
  const billed = refusal(422, {code: 'report_billed'});
  let first;
  let second;

  beforeEach(async () => {
    const project = await activeProject();
    const entries = [entryFor(await owner.save(newReport(project, {status: 'submitted'})))];
    first = await timesheetAt('prepared', project, {entries});
    second = await timesheetAt('prepared', project, {entries});
  });

  test('is billed by the first to be approved, until that one is void', async () => {
    const approval = await sign(manager, first.sheet, 'approved_by');
    expect(await attemptToSign(manager, second.sheet, 'approved_by')).toMatchObject(billed);
    const customer = await sign(owner, first.sheet, 'customer');
    expect(await attemptToSign(manager, second.sheet, 'approved_by')).toMatchObject(billed);

    await manager.save(first.sheet, {
      status: 'void',
      statusReason: 'Wrong order number',
      clearsSignatureIds: [...first.clearsSignatureIds, approval.id, customer.id],
    });

    await sign(manager, second.sheet, 'approved_by');
    expect(await owner.find(second.sheet)).toMatchObject({status: 'approved'});
  });

  test('is billed once when both are approved at the same moment', async () => {
    const replies = await race(
      [manager, await signatureBy(manager, first.sheet, 'approved_by')],
      [secondManager, await signatureBy(secondManager, second.sheet, 'approved_by')],
    );

    expect(replies).toMatchObject([{status: 200}, billed]);
  });
});

describe('the final PDF', () => {
  test('is attached once, by any assignee, who can change nothing else', async () => {
    const {sheet, signatures, clearsSignatureIds} = await timesheetAt('customer_signed');
    const pdfKey = await colleague.uploadPdf();
    const edit = {pdfKey, workSummary: 'Rewritten'};
    expect(await attempt(colleague, sheet, edit)).toMatchObject(FORBIDDEN);
    expect(await attempt(colleague, sheet, {...edit, clearsSignatureIds})).toMatchObject(FORBIDDEN);

    const final = await colleague.save(sheet, {pdfKey});

    expect(final).toMatchObject({
      pdfKey,
      status: 'customer_signed',
      contentHash: sheet.contentHash,
    });
    expect(await owner.list('signatures', {projectId: sheet.projectId})).toEqual(signatures);
    const another = {pdfKey: await owner.uploadPdf()};
    expect(await attempt(owner, final, another)).toMatchObject(conflictWith(final));
    expect(await attempt(owner, final, {pdfKey: null})).toEqual({status: 200, body: final});
  });

  test('waits for the customer’s signature', async () => {
    const {sheet} = await timesheetAt('approved');

    const reply = await attempt(owner, sheet, {pdfKey: await owner.uploadPdf()});

    expect(reply).toMatchObject(errorAt('pdfKey'));
  });

  test('of an earlier revision neither attaches nor brings that content back', async () => {
    const {sheet, clearsSignatureIds} = await timesheetAt('customer_signed');
    const revised = await manager.save(sheet, {workSummary: 'Rewritten', clearsSignatureIds});

    const reply = await attempt(owner, sheet, {pdfKey: await owner.uploadPdf()});

    expect(reply).toMatchObject(conflictWith(revised));
  });
});
