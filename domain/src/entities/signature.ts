import {z} from 'zod';
import {canSee, worksOn, type Actor} from '../access';
import type {ProblemCode} from '../problems';
import {conflict, forbidden, invalidField, notFound, Refusal} from '../refusal';
import * as field from '../values/fields';
import {put, type Change} from '../writing/change';
import {differs, nextVersion, pick, requireOwnName, type Write} from '../writing/write';
import {billsItsReports, reportIdsOf, type Timesheet, type TimesheetStatus} from './timesheet';

/** In signing order. */
export const SIGNATURE_ROLES = ['prepared_by', 'approved_by', 'customer'] as const;

export const signatureSchema = z.object({
  ...field.stored,
  timesheetId: field.id,
  projectId: field.id,
  revision: field.count,
  contentHash: field.sha256,
  role: z.enum(SIGNATURE_ROLES),
  signerName: field.requiredName,
  signerTitle: field.name.nullable(),
  /** Null for the customer, who has no account. */
  signerUserId: field.id.nullable(),
  /** Whose device it was drawn on. */
  capturedById: field.id,
  imageKey: field.mediaKey('png'),
  signedAt: field.instant,
});

export const signatureInput = signatureSchema
  .pick({timesheetId: true, contentHash: true, role: true, signerName: true, imageKey: true})
  .extend({
    ...field.written,
    revision: field.count.optional(),
    signerTitle: field.orNull(field.name),
    signerUserId: field.orNull(field.id),
    capturedById: field.orNull(field.id),
    signedAt: field.instant.optional(),
  });

export type SignatureRole = (typeof SIGNATURE_ROLES)[number];
export type Signature = z.infer<typeof signatureSchema>;

type SignatureInput = z.infer<typeof signatureInput>;
type SignatureWrite = Write<Signature, SignatureInput>;

const GIVEN = [
  'timesheetId',
  'contentHash',
  'role',
  'signerName',
  'signerTitle',
  'imageKey',
] as const;

/** A sheet's status after no, one, two and three signatures. */
const STATUS_BY_COUNT: TimesheetStatus[] = ['draft', 'prepared', 'approved', 'customer_signed'];

/** Undefined when the sheet is fully signed or void. */
export function nextSignatureRole(sheet: Timesheet): SignatureRole | undefined {
  return SIGNATURE_ROLES[STATUS_BY_COUNT.indexOf(sheet.status)];
}

/** The unbroken run of signatures, in signing order, that vouch for the sheet as it stands. */
export function signaturesOn(sheet: Timesheet, candidates: readonly Signature[]): Signature[] {
  const matching = candidates.filter(
    ({timesheetId, revision, contentHash}) =>
      timesheetId === sheet.id && revision === sheet.revision && contentHash === sheet.contentHash,
  );
  const run: Signature[] = [];
  for (const role of SIGNATURE_ROLES) {
    const signature = matching.find(one => one.role === role);
    if (!signature) {
      break;
    }
    run.push(signature);
  }
  return run;
}

/** The sheet once this signature is on it. One that is not the next for this content does nothing. */
export function withSignature(sheet: Timesheet, signature: Signature): Timesheet {
  const isNext =
    signature.role === nextSignatureRole(sheet) &&
    !differs<Pick<Signature, 'revision' | 'contentHash'>>(sheet, signature, [
      'revision',
      'contentHash',
    ]);
  const status = STATUS_BY_COUNT[SIGNATURE_ROLES.indexOf(signature.role) + 1];
  return isNext && status ? {...sheet, status, statusReason: null} : sheet;
}

/** Why this actor may never give or take that role's signature on this sheet. */
export function signerProblem(
  actor: Actor,
  sheet: Timesheet,
  role: SignatureRole,
): ProblemCode | undefined {
  if (role === 'approved_by' && actor.role !== 'manager') {
    return 'approver_is_manager';
  }
  if (role === 'approved_by' && actor.id === sheet.ownerId) {
    return 'approver_is_preparer';
  }
  if (role === 'prepared_by' && actor.id !== sheet.ownerId) {
    return 'preparer_is_owner';
  }
  return worksOn(actor, sheet.projectId) ? undefined : 'not_assigned';
}

async function requireSignable(
  {input, facts}: SignatureWrite,
  sheet: Timesheet,
  held: Signature[],
) {
  if (sheet.status === 'void') {
    throw conflict('timesheet_void');
  }
  const {contentHash, revision = sheet.revision} = input;
  if (contentHash !== sheet.contentHash || revision !== sheet.revision) {
    throw conflict('timesheet_changed');
  }
  const earlier = held.find(signature => signature.role === input.role);
  if (earlier) {
    throw conflict('already_signed', earlier);
  }
  if (input.role !== nextSignatureRole(sheet)) {
    throw invalidField('role', 'signing_order');
  }
  if (sheet.entries.length === 0) {
    throw new Refusal(422, 'timesheet_empty');
  }
  if (input.role === 'approved_by') {
    const listing = await facts.timesheetsListing(reportIdsOf(sheet));
    if (listing.some(billsItsReports)) {
      throw new Refusal(422, 'report_billed');
    }
  }
}

export async function judgeSignature(write: SignatureWrite): Promise<Change[]> {
  const {actor, input, current, facts, now} = write;
  if (current) {
    if (current.capturedById !== actor.id || differs<SignatureInput>(input, current, GIVEN)) {
      throw forbidden('signature_final');
    }
    return [];
  }
  const sheet = await facts.get('timesheets', input.timesheetId);
  if (!sheet || !canSee(actor, 'timesheets', sheet)) {
    throw notFound();
  }
  const problem = signerProblem(actor, sheet, input.role);
  if (problem) {
    throw forbidden(problem);
  }
  requireOwnName(actor, input.signerUserId);
  requireOwnName(actor, input.capturedById);
  const held = await facts.find('signatures', {timesheetId: sheet.id});
  await requireSignable(write, sheet, held);

  const signature: Signature = {
    ...nextVersion(write),
    ...pick(input, GIVEN),
    ...pick(sheet, ['projectId', 'revision']),
    signerUserId: input.role === 'customer' ? null : actor.id,
    capturedById: actor.id,
    signedAt: input.signedAt && input.signedAt < now ? input.signedAt : now,
  };
  const signatures = signaturesOn(sheet, [...held, signature]);
  return [
    put('signatures', signature, 'signed'),
    {...put('timesheets', withSignature(sheet, signature), 'signed'), signatures},
  ];
}
