import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {emptyTables, encodeContent, judgeWrite, recordFacts, Refusal} from '..';

const ACTORS = {
  owner: {role: 'engineer', projectIds: ['p']},
  colleague: {role: 'engineer', projectIds: ['p']},
  outsider: {role: 'engineer', projectIds: []},
  manager: {role: 'manager', projectIds: []},
  director: {role: 'manager', projectIds: []},
  admin: {role: 'admin', projectIds: ['p']},
  newcomer: {role: 'none', projectIds: ['p']},
};

const OWNERS = {a: 'owner', b: 'manager'};
const ROLES = ['prepared_by', 'approved_by', 'customer'];
const SIGNATURES_AT = {draft: 0, prepared: 1, approved: 2, customer_signed: 3, void: 0};

const sha256 = text => createHash('sha256').update(text).digest('hex');
const minute = count => new Date(Date.UTC(2026, 3, 1, 0, count)).toISOString();
const entriesFor = (days, hours) =>
  days.map(day => ({date: `2026-03-0${day}`, hours, reportId: `report-${day}`}));

/** Mostly the usual choice, or few runs would get as far as the customer. */
const mostly = (usual, other) => fc.oneof({weight: 4, arbitrary: fc.constant(usual)}, other);

const anyStep = fc.record({
  sheetId: fc.constantFrom(...Object.keys(OWNERS)),
  action: fc.oneof(
    {weight: 20, arbitrary: fc.constant('sign')},
    {weight: 12, arbitrary: fc.constantFrom('edit', 'edit', 'return', 'attach', 'claimStatus')},
    fc.constant('void'),
  ),
  actorId: mostly(undefined, fc.constantFrom(...Object.keys(ACTORS))),
  role: mostly(undefined, fc.constantFrom(...ROLES)),
  /** How many changes ago the actor's device last saw the sheet. */
  lag: mostly(0, fc.nat(4)),
  clockError: mostly(0, fc.integer({min: -100, max: 100})),
  consents: mostly(true, fc.boolean()),
  sendsVersions: mostly(true, fc.boolean()),
  days: fc.subarray([1, 2, 3]),
  hours: fc.constantFrom(7.1, 8.2),
});

function createFirm() {
  const tables = emptyTables();
  const views = {a: [], b: []};
  let minutes = 0;
  tables.projects.p = {
    id: 'p',
    code: 'MS-001',
    name: 'Berth',
    client: 'Port',
    site: '',
    location: '',
  };
  for (const [id, {role}] of Object.entries(ACTORS)) {
    tables.users[id] = {id, role, name: id, email: `${id}@example.com`, active: true};
  }
  const facts = {
    ...recordFacts(entity => tables[entity]),
    wasRemoved: async () => false,
    hasUploaded: async () => true,
  };

  /** Stores the write if the rules allow it, and gives the event or the refusal's code. */
  async function write(sheetId, actorId, entity, fields, clockError = 0) {
    minutes += 1;
    const id = entity === 'timesheets' ? sheetId : `signature-${minutes}`;
    const body = {...fields, updatedAt: minute(minutes + clockError)};
    const actor = {id: actorId, ...ACTORS[actorId]};
    const context = {
      actor,
      facts,
      sha256,
      firm: {name: 'Fathom', address: ''},
      now: minute(minutes),
    };
    const verdict = await judgeWrite(entity, id, body, context).catch(error => error);
    if (verdict instanceof Refusal) {
      return verdict.body.code;
    }
    for (const change of verdict.changes) {
      tables[change.entity][change.record.id] = change.record;
      if (change.op === 'remove') {
        delete tables[change.entity][change.record.id];
      }
    }
    const held = Object.values(tables.signatures).filter(one => one.timesheetId === sheetId);
    views[sheetId].unshift({sheet: tables.timesheets[sheetId], held});
    return verdict.changes[0]?.event;
  }

  return {write, viewOf: (sheetId, lag = 0) => views[sheetId][lag] ?? views[sheetId].at(-1)};
}

/** The usual actor, the entity and the body for a step, from what the device last saw. */
function writeFor(step, {sheet, held}) {
  const {version: baseVersion, revision, ...fields} = sheet;
  const versions = step.sendsVersions && {baseVersion, revision};
  if (step.action === 'sign') {
    const role = step.role ?? ROLES[held.length % 3];
    const drawn = {role, signerName: 'Signer', imageKey: `${sha256(role)}.png`};
    const body = {...drawn, ...versions, timesheetId: sheet.id, contentHash: sheet.contentHash};
    return [role === 'approved_by' ? 'director' : sheet.ownerId, 'signatures', body];
  }
  const clearsSignatureIds = step.consents ? held.map(signature => signature.id) : [];
  const [actorId, changes] = {
    edit: [sheet.ownerId, {entries: entriesFor(step.days, step.hours), clearsSignatureIds}],
    return: ['director', {status: 'draft', statusReason: 'Check it', clearsSignatureIds}],
    void: ['director', {status: 'void', statusReason: 'In error', clearsSignatureIds}],
    attach: ['colleague', {pdfKey: `${sheet.contentHash}.pdf`}],
    claimStatus: [sheet.ownerId, {status: 'customer_signed'}],
  }[step.action];
  return [actorId, 'timesheets', {...fields, ...versions, ...changes}];
}

function expectSupported({sheet, held}) {
  const contentHash = sha256(encodeContent(sheet));
  const approvers = ['manager', 'director'].filter(id => id !== sheet.ownerId);
  const signers = [sheet.ownerId, expect.stringMatching(approvers.join('|')), null];
  const due = ROLES.slice(0, SIGNATURES_AT[sheet.status]);
  const {revision} = sheet;

  expect(held).toMatchObject(
    due.map((role, index) => ({role, contentHash, revision, signerUserId: signers[index]})),
  );
  expect([null, held.length === 3 && `${contentHash}.pdf`]).toContain(sheet.pdfKey);
}

async function run(steps, outcomes) {
  const firm = createFirm();
  const period = {projectId: 'p', periodStart: '2026-03-01', periodEnd: '2026-03-31'};
  await firm.write('a', OWNERS.a, 'timesheets', {...period, entries: entriesFor([1, 2], 7.1)});
  await firm.write('b', OWNERS.b, 'timesheets', {...period, entries: entriesFor([2, 3], 7.1)});

  for (const step of steps) {
    const {sheetId, actorId, clockError} = step;
    const before = firm.viewOf(sheetId);
    const [usualActorId, entity, body] = writeFor(step, firm.viewOf(sheetId, step.lag));
    outcomes.add(await firm.write(sheetId, actorId ?? usualActorId, entity, body, clockError));
    const after = firm.viewOf(sheetId);

    expectSupported(after);
    const cleared = before.held.filter(one => !after.held.includes(one)).map(one => one.id);
    expect(body.clearsSignatureIds ?? []).toEqual(expect.arrayContaining(cleared));
    expect(after.sheet.revision - before.sheet.revision).toBe(Math.sign(cleared.length));
    expect(before.sheet.status === 'void' && after.sheet !== before.sheet).toBe(false);
    const billed = Object.keys(OWNERS)
      .map(id => firm.viewOf(id))
      .filter(({held}) => held.length >= 2)
      .flatMap(({sheet}) => sheet.entries.map(entry => entry.reportId));
    expect(billed).toEqual([...new Set(billed)]);
  }
}

test('no run of writes gives a status without its signatures, or bills a report twice', async () => {
  const outcomes = new Set();
  const anySteps = fc.array(anyStep, {maxLength: 40, size: 'max'});

  await fc.assert(
    fc.asyncProperty(anySteps, steps => run(steps, outcomes)),
    {seed: 1852, numRuns: 300},
  );

  // The runs mean something only if they reach these.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'signatures_cleared',
      'returned',
      'voided',
      'pdf_attached',
      'report_billed',
      'signing_order',
      'approver_is_preparer',
      'signatures_held',
      'timesheet_changed',
    ]),
  );
});
