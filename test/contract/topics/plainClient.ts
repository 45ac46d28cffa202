import {admin, manager, owner} from '../support/firm';
import {
  at,
  entryFor,
  newApplication,
  newExpense,
  newProject,
  newReport,
  newTimesheet,
  pathOf,
} from '../support/records';
import {refusal} from '../support/refusals';
import {activeProject, cancelOpenApplications, signatureBy} from '../support/work';

let deviceTime = Date.parse(at('08:00'));

/** Edits the client's own copy and sends it, with no version, key or field from any reply. */
function put(person, copy, changes = {}) {
  Object.assign(copy, changes, {updatedAt: new Date((deviceTime += 60_000)).toISOString()});
  return person.send({method: 'PUT', path: pathOf(copy), body: copy});
}

async function expectEachStored(copy, steps) {
  for (const [person, changes] of steps) {
    expect(await put(person, copy, changes)).toMatchObject({status: 200, body: copy});
  }
}

describe('a client that sends only the required fields and its own times', () => {
  test('takes a project from planned to completed', () =>
    expectEachStored(newProject({createdBy: manager.id}), [
      [manager, {}],
      [manager, {status: 'active', assigneeIds: [owner.id]}],
      [manager, {status: 'completed', endDate: '2025-03-31'}],
    ]));

  test('has a report submitted, reopened and corrected', async () =>
    expectEachStored(newReport(await activeProject(), {authorId: owner.id}), [
      [owner, {}],
      [owner, {status: 'submitted'}],
      [manager, {status: 'reopened'}],
      [owner, {hours: 7.5}],
      [owner, {status: 'submitted'}],
    ]));

  test('has an expense rejected, resubmitted and approved', async () =>
    expectEachStored(newExpense(await activeProject(), {userId: owner.id, category: 'travel'}), [
      [owner, {}],
      [owner, {status: 'submitted', receiptKeys: [await owner.uploadReceipt()]}],
      [manager, {status: 'rejected', reviewerId: manager.id, rejectReason: 'Wrong amount'}],
      [owner, {amount: 21.5}],
      [owner, {status: 'submitted', reviewerId: null, rejectReason: null}],
      [manager, {status: 'approved', reviewerId: manager.id}],
    ]));

  test('has a card issued', async () => {
    await cancelOpenApplications();

    await expectEachStored(newApplication({userId: owner.id}), [
      [owner, {}],
      [admin, {status: 'under_review'}],
      [admin, {status: 'approved', adminNote: 'Agreed'}],
      [admin, {status: 'issued', last4: '0042'}],
    ]);
  });

  test('has a timesheet signed and its PDF attached, but cannot clear signatures', async () => {
    const project = await activeProject();
    const report = await owner.save(newReport(project, {status: 'submitted'}));
    const copy = newTimesheet(project, {entries: [entryFor(report)], totalHours: 8});
    const {body: sheet} = await put(owner, copy);

    for (const [signer, role, status] of [
      [owner, 'prepared_by', 'prepared'],
      [manager, 'approved_by', 'approved'],
      [owner, 'customer', 'customer_signed'],
    ]) {
      await expectEachStored(await signatureBy(signer, sheet, role), [[signer, {}]]);
      expect(await put(signer, copy, {status})).toMatchObject({status: 200, body: {status}});
    }

    await expectEachStored(copy, [[owner, {pdfKey: await owner.uploadPdf()}]]);
    expect(await put(owner, copy, {workSummary: 'Rewritten'})).toMatchObject(refusal(409));
  });
});
