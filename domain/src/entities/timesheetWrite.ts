import {worksOn} from '../access';
import {conflict, forbidden, invalidField} from '../refusal';
import {sumHours} from '../values/hours';
import {put, removal, type Change, type HistoryEvent} from '../writing/change';
import {isStale, nextVersion, requireOwnName, wrongStep} from '../writing/write';
import {signaturesOn, type Signature} from './signature';
import {canEditTimesheet, canReturnTimesheet, type Timesheet} from './timesheet';
import {encodeContent, type TimesheetContent} from './timesheetContent';
import {
  proposedContent,
  requireSoundEntries,
  withoutErasedNames,
  type TimesheetWrite,
} from './timesheetProposal';

/** A write to a sheet that exists, with the signatures that it holds. */
interface Revise extends TimesheetWrite {
  current: Timesheet;
  held: Signature[];
}

/** The content of an unsigned revision. Only signed ones keep an erased person's name. */
async function sealed(proposal: TimesheetContent, write: TimesheetWrite) {
  const content = await withoutErasedNames(proposal, write.facts);
  const contentHash = write.sha256(encodeContent(content));
  return {...content, totalHours: sumHours(content.entries), contentHash};
}

async function create(write: TimesheetWrite): Promise<Change[]> {
  const {actor, input} = write;
  if (!worksOn(actor, input.projectId)) {
    throw forbidden('not_assigned');
  }
  requireOwnName(actor, input.ownerId);
  if (input.status === 'void') {
    throw wrongStep(write);
  }
  const proposal = await proposedContent(write);
  await requireSoundEntries(proposal, write.facts);
  const sheet: Timesheet = {
    ...(await sealed(proposal, write)),
    ...nextVersion(write),
    ownerId: actor.id,
    revision: 1,
    status: 'draft',
    statusReason: null,
    pdfKey: null,
  };
  return [put('timesheets', sheet, 'created')];
}

/** Signatures go only when the writer saw, and agreed to remove, just those that are there. */
function requireConsent(write: Revise): void {
  const {current, held} = write;
  const agreed = write.input.clearsSignatureIds;
  if (held.some(signature => !agreed.includes(signature.id))) {
    throw conflict('signatures_held', current);
  }
  if (isStale(write) && agreed.length > held.length) {
    throw conflict('timesheet_changed', current);
  }
}

function unsigned(write: Revise, changed: Partial<Timesheet>, event: HistoryEvent): Change[] {
  const {current, held} = write;
  const sheet: Timesheet = {
    ...current,
    status: 'draft',
    ...changed,
    ...nextVersion(write),
    revision: current.revision + (held.length > 0 ? 1 : 0),
    pdfKey: null,
  };
  return [put('timesheets', sheet, event), ...held.map(one => removal('signatures', one))];
}

async function returnOrVoid(
  write: Revise,
  status: 'draft' | 'void',
  content: TimesheetContent,
): Promise<Change[]> {
  const {actor, current} = write;
  const {statusReason} = write.input;
  if (actor.role !== 'manager') {
    throw forbidden();
  }
  if (!statusReason) {
    throw invalidField('statusReason', 'reason_required');
  }
  requireConsent(write);
  if (status === 'draft' && !canReturnTimesheet(actor, current)) {
    throw wrongStep(write);
  }
  const changed = {...(await sealed(content, write)), status, statusReason};
  return unsigned(write, changed, status === 'void' ? 'voided' : 'returned');
}

function attachPdf(write: Revise, isSameContent: boolean): Change[] {
  const {actor, input, current, held} = write;
  if (!isSameContent && !isStale(write) && !canEditTimesheet(actor, current)) {
    throw forbidden('not_owner');
  }
  if (!isSameContent || (input.revision ?? current.revision) !== current.revision) {
    throw conflict('timesheet_changed', current);
  }
  if (current.status !== 'customer_signed') {
    throw invalidField('pdfKey', 'pdf_too_early');
  }
  if (current.pdfKey) {
    throw conflict('pdf_attached', current);
  }
  // The PDF is tied to `revision`, so `updatedAt` must not decide a conflict.
  const versionFields = nextVersion({...write, input: {...input, baseVersion: current.version}});
  const sheet = {...current, ...versionFields, pdfKey: input.pdfKey};
  return [{...put('timesheets', sheet, 'pdf_attached'), signatures: signaturesOn(sheet, held)}];
}

async function revise(write: Revise): Promise<Change[]> {
  const {actor, input, current, held} = write;
  if (input.status === 'void') {
    return returnOrVoid(write, 'void', current);
  }
  const proposal = await proposedContent(write);
  const isSameContent = encodeContent(proposal) === encodeContent(current);
  const agreesToClear = input.clearsSignatureIds.length > 0;
  if (input.pdfKey && input.pdfKey !== current.pdfKey && !agreesToClear) {
    return attachPdf(write, isSameContent);
  }
  if (!canEditTimesheet(actor, current)) {
    throw forbidden('not_owner');
  }
  if (isSameContent) {
    const asksForDraft = input.status === 'draft' && (agreesToClear || input.statusReason);
    if (asksForDraft && held.length > 0) {
      return returnOrVoid(write, 'draft', current);
    }
    if (agreesToClear) {
      requireConsent(write);
    }
    return [];
  }
  await requireSoundEntries(proposal, write.facts);
  if (input.status === 'draft' && input.statusReason && canReturnTimesheet(actor, current)) {
    return returnOrVoid(write, 'draft', proposal);
  }
  requireConsent(write);
  const content = await sealed(proposal, write);
  return unsigned(write, content, held.length > 0 ? 'signatures_cleared' : 'edited');
}

export async function judgeTimesheet(write: TimesheetWrite): Promise<Change[]> {
  const {id, actor, input, current, facts} = write;
  if (!current) {
    return create(write);
  }
  if (!worksOn(actor, current.projectId)) {
    throw forbidden('not_assigned');
  }
  if ((input.ownerId ?? current.ownerId) !== current.ownerId) {
    throw forbidden('names_another_person');
  }
  if (current.status === 'void') {
    throw conflict('timesheet_void', current);
  }
  if (input.projectId !== current.projectId) {
    throw invalidField('projectId', 'project_fixed');
  }
  return revise({...write, current, held: await facts.find('signatures', {timesheetId: id})});
}
