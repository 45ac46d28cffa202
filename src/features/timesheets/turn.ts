import {nextSignatureRole, signerProblem, type Actor, type Timesheet} from '@leadline/domain';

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
