import {admin, colleague, manager, owner} from '../support/firm';
import {march, newEntry, newUser} from '../support/records';
import {attempt, conflictWith, errorAt, refusal, syncClock} from '../support/refusals';
import {activeProject, sign, signatureBy, timesheetAt} from '../support/work';

const EDIT = {entries: [newEntry({hours: 9})]};
const RETURN = {status: 'draft', statusReason: 'Tuesday is missing'};
const VOID = {status: 'void', statusReason: 'Raised in error'};

const signaturesOf = ({projectId}) => manager.list('signatures', {projectId});

describe('editing a signed timesheet', () => {
  test('clears the signatures and the PDF, and leaves both in the history', async () => {
    const {sheet, signatures, clearsSignatureIds} = await timesheetAt('customer_signed');
    const final = await owner.save(sheet, {pdfKey: await owner.uploadPdf()});
    const since = await syncClock();

    const edited = await owner.save(final, {...EDIT, clearsSignatureIds});

    expect(edited).toMatchObject({status: 'draft', revision: 2, pdfKey: null, totalHours: 9});
    const {records, removed} = await colleague.pull('signatures', {since});
    expect([records, removed.sort()]).toEqual([[], clearsSignatureIds]);
    expect((await colleague.history(sheet)).slice(-2)).toMatchObject([
      {event: 'pdf_attached', record: final, signatures},
      {event: 'signatures_cleared', record: edited},
    ]);
    for (const key of [final.pdfKey, ...signatures.map(signature => signature.imageKey)]) {
      expect((await colleague.fetch(`/media/${key}`)).status).toBe(200);
    }
  });

  test('needs consent for a change to anything that the document says', async () => {
    const {sheet} = await timesheetAt('prepared');
    const entryChanges = [
      {date: march(4)},
      {hours: 8.01},
      {summary: 'Other'},
      {kind: 'standby'},
      {personId: colleague.id},
      {personName: 'Other'},
    ];

    for (const change of [
      {periodStart: march(2)},
      {periodEnd: march(30)},
      {workSummary: 'Other'},
      {clientReference: 'Other'},
      {entries: []},
      ...entryChanges.map(fields => ({entries: [{...sheet.entries[0], ...fields}]})),
      ...Object.keys(sheet.heading).map(name => ({heading: {...sheet.heading, [name]: 'Other'}})),
    ]) {
      expect(await attempt(owner, sheet, change)).toMatchObject(conflictWith(sheet));
    }
  });

  test.each([EDIT, RETURN, VOID])('with %j never wipes an unseen signature', async change => {
    const {sheet, clearsSignatureIds} = await timesheetAt('prepared');
    await sign(manager, sheet, 'approved_by');

    const reply = await attempt(manager, sheet, {...change, clearsSignatureIds});

    expect(reply).toMatchObject(conflictWith({...sheet, status: 'approved'}));
  });

  test('with no change clears nothing, even after its project and people are renamed', async () => {
    const project = await activeProject();
    const person = await admin.save(newUser());
    const entries = [newEntry({personId: person.id})];
    const {sheet, signatures} = await timesheetAt('approved', project, {entries});

    await manager.save(project, {name: 'Renamed', client: 'Renamed'});
    await admin.save(person, {name: 'Renamed'});

    for (const same of [
      {},
      {entries, heading: undefined},
      {workSummary: ` ${sheet.workSummary} `},
    ]) {
      expect(await attempt(owner, sheet, same)).toEqual({status: 200, body: sheet});
    }
    const customer = await sign(owner, sheet, 'customer');
    expect(await signaturesOf(sheet)).toEqual([...signatures, customer]);
  });
});

describe('returning a timesheet', () => {
  test('makes it a draft with the reason, until it is signed again', async () => {
    const {sheet, clearsSignatureIds} = await timesheetAt('prepared');

    const returned = await manager.save(sheet, {...RETURN, clearsSignatureIds});

    expect(await owner.find(sheet)).toMatchObject({...RETURN, revision: 2});
    expect(await signaturesOf(sheet)).toEqual([]);
    await sign(owner, returned, 'prepared_by', {revision: 2});
    expect(await owner.find(sheet)).toMatchObject({status: 'prepared', statusReason: null});
  });

  test('keeps the reason when the manager also corrects it', async () => {
    const {sheet, clearsSignatureIds} = await timesheetAt('prepared');

    const returned = await manager.save(sheet, {...RETURN, ...EDIT, clearsSignatureIds});

    expect(returned).toMatchObject({...RETURN, totalHours: 9});
  });

  test('leaves it closed to the earlier revision’s signatures, and to deletion', async () => {
    const {sheet, signatures, clearsSignatureIds} = await timesheetAt('prepared');
    const returned = await manager.save(sheet, {...RETURN, clearsSignatureIds});

    const late = await signatureBy(owner, sheet, 'prepared_by');

    expect(await attempt(owner, late, {revision: 1})).toMatchObject(refusal(409));
    expect(await attempt(owner, signatures[0], {revision: undefined})).toMatchObject(refusal(404));
    expect(await owner.delete(returned)).toMatchObject(conflictWith(returned));
  });

  test('is too late once it is approved', async () => {
    const {sheet, clearsSignatureIds} = await timesheetAt('approved');

    const reply = await attempt(manager, sheet, {...RETURN, clearsSignatureIds});

    expect(reply).toMatchObject(errorAt('status'));
  });

  test.each(['draft', 'void'])('as %s needs a reason and consent', async status => {
    const {sheet, clearsSignatureIds} = await timesheetAt('prepared');

    const unexplained = await attempt(manager, sheet, {
      status,
      statusReason: ' ',
      clearsSignatureIds,
    });
    const unconfirmed = await attempt(manager, sheet, {status, statusReason: 'Wrong'});

    expect(unexplained).toMatchObject(errorAt('statusReason'));
    expect(unconfirmed).toMatchObject(conflictWith(sheet));
  });
});

describe('voiding a timesheet', () => {
  test.each(['draft', 'prepared', 'approved', 'customer_signed'])('works from %s', async status => {
    const {sheet, clearsSignatureIds} = await timesheetAt(status);

    await manager.save(sheet, {...VOID, clearsSignatureIds});

    expect(await owner.find(sheet)).toMatchObject({...VOID, entries: sheet.entries});
    expect(await signaturesOf(sheet)).toEqual([]);
  });

  test('is final', async () => {
    const voided = await manager.save((await timesheetAt('draft')).sheet, VOID);
    const signature = await signatureBy(owner, voided, 'prepared_by');

    expect(await attempt(manager, voided, RETURN)).toMatchObject(conflictWith(voided));
    expect(await attempt(owner, voided, EDIT)).toMatchObject(conflictWith(voided));
    expect(await attempt(owner, signature)).toMatchObject(refusal(409));
    expect(await owner.delete(voided)).toMatchObject(conflictWith(voided));
  });
});
