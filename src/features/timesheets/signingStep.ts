import {
  billsItsReports,
  nextSignatureRole,
  reportIdsOf,
  SIGNATURE_ROLES,
  signerProblem,
  type Actor,
  type ProblemCode,
  type SignatureRole,
  type Timesheet,
} from '@leadline/domain';
import type {ReportUsage} from './reportUsage';

export const isAwaitingSignature = ({status}: Timesheet) =>
  status === 'prepared' || status === 'approved';

/** Whether `actor` is expected to give or capture the next signature. */
export function isWaitingFor(actor: Actor, sheet: Timesheet): boolean {
  const role = nextSignatureRole(sheet);
  if (!role || signerProblem(actor, sheet, role)) {
    return false;
  }
  // Any manager may capture the customer's signature, but only the project's staff are expected to.
  if (role === 'customer') {
    return sheet.ownerId === actor.id || actor.projectIds.includes(sheet.projectId);
  }
  return true;
}

interface SigningStep {
  role: SignatureRole;
  /** Why the signature is not allowed yet. */
  problem?: ProblemCode;
}

function hasBilledReport(sheet: Timesheet, usage: ReportUsage): boolean {
  return reportIdsOf(sheet)
    .flatMap(reportId => usage.get(reportId) ?? [])
    .some(billsItsReports);
}

/** The first outstanding signature that `actor` may give or capture, if there is one. */
export function getSigningStep(
  actor: Actor,
  sheet: Timesheet,
  usage: ReportUsage,
): SigningStep | undefined {
  const nextRole = nextSignatureRole(sheet);
  const outstandingRoles = nextRole ? SIGNATURE_ROLES.slice(SIGNATURE_ROLES.indexOf(nextRole)) : [];
  const role = outstandingRoles.find(candidate => !signerProblem(actor, sheet, candidate));
  if (!role) {
    return undefined;
  }
  if (role !== nextRole) {
    const isOwnApproval = signerProblem(actor, sheet, 'approved_by') === 'approver_is_preparer';
    return {role, problem: isOwnApproval ? 'approver_is_preparer' : 'signing_order'};
  }
  if (sheet.entries.length === 0) {
    return {role, problem: 'timesheet_empty'};
  }
  if (role === 'approved_by' && hasBilledReport(sheet, usage)) {
    return {role, problem: 'report_billed'};
  }
  return {role};
}
