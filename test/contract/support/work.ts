import {admin, colleague, manager, owner} from './firm';
import {idsOf, newApplication, newProject, newSignature, newTimesheet} from './records';

export const activeProject = (crew = [owner, colleague]) =>
  manager.save(newProject({status: 'active', assigneeIds: idsOf(crew)}));

/** A signature that is drawn and uploaded, but not yet sent. */
export const signatureBy = async (person, sheet, role) =>
  newSignature(sheet, role, await person.uploadDrawing());

export const sign = async (person, sheet, role, changes?) =>
  person.save(await signatureBy(person, sheet, role), changes);

const SIGNINGS = [
  {status: 'prepared', signer: owner, role: 'prepared_by'},
  {status: 'approved', signer: manager, role: 'approved_by'},
  {status: 'customer_signed', signer: owner, role: 'customer'},
];

/** A timesheet of the owner's, signed as far as that status. */
export async function timesheetAt(status, project?, fields?) {
  const draft = await owner.save(newTimesheet(project ?? (await activeProject()), fields));
  const count = SIGNINGS.findIndex(signing => signing.status === status) + 1;
  const signatures = [];
  for (const {signer, role} of SIGNINGS.slice(0, count)) {
    signatures.push(await sign(signer, draft, role));
  }
  return {sheet: await owner.find(draft), signatures, clearsSignatureIds: idsOf(signatures)};
}

export async function cancelOpenApplications(applicant = owner) {
  for (const application of await applicant.list('card-applications')) {
    const isOpen = ['submitted', 'under_review', 'approved'].includes(application.status);
    if (isOpen && application.userId === applicant.id) {
      await applicant.save(application, {status: 'cancelled'});
    }
  }
}

const WAY_TO = {
  submitted: [],
  under_review: ['under_review'],
  approved: ['under_review', 'approved'],
  issued: ['under_review', 'approved', 'issued'],
  rejected: ['rejected'],
  cancelled: ['cancelled'],
};

export const whoSets = status => (['submitted', 'cancelled'].includes(status) ? owner : admin);

export const stepTo = status => ({status, last4: status === 'issued' ? '0042' : null});

/** An application of the owner's at that status, with no other open. */
export async function applicationAt(status) {
  await cancelOpenApplications();
  let application = await owner.save(newApplication());
  for (const step of WAY_TO[status]) {
    application = await whoSets(step).save(application, stepTo(step));
  }
  return application;
}
