import type {HistoryEntry} from '@leadline/domain';
import type {Journal, Save} from './journal';
import type {ServerSnapshot} from './serverSnapshot';

/** One step in a record's history, with the saves of that record by the step's user. */
interface Transition {
  previous: HistoryEntry;
  entry: HistoryEntry;
  saves: Save[];
}

function isValidReportTransition({previous, entry}: Transition): boolean {
  if (previous.record.status !== 'submitted') {
    return true;
  }
  return entry.event === 'reopened' && entry.record.workSummary === previous.record.workSummary;
}

function isValidExpenseTransition({previous, entry, saves}: Transition): boolean {
  const {status, description, rejectReason} = previous.record;
  switch (status) {
    case 'approved':
      return false;
    case 'submitted':
      return saves.some(
        ({kind, displayedRecord, fields}) =>
          kind === 'decision' &&
          displayedRecord.description === description &&
          fields.status === entry.record.status,
      );
    case 'rejected':
      return saves.some(
        ({displayedRecord, fields}) =>
          displayedRecord?.rejectReason === rejectReason &&
          (fields.description ?? displayedRecord.description) === entry.record.description,
      );
    default:
      return true;
  }
}

function isValidTimesheetTransition({previous, entry, saves}: Transition): boolean {
  const previousIds = (previous.signatures ?? []).map(signature => signature.id);
  const currentIds = (entry.signatures ?? []).map(signature => signature.id);
  const isRemovalConfirmed = id =>
    saves.some(({fields}) => fields.clearsSignatureIds?.includes(id));
  const isContentAsSigned = id =>
    saves.some(
      ({markers, displayedRecord}) =>
        markers[0] === id && displayedRecord.workSummary === entry.record.workSummary,
    );
  return (
    previousIds.filter(id => !currentIds.includes(id)).every(isRemovalConfirmed) &&
    currentIds.filter(id => !previousIds.includes(id)).every(isContentAsSigned)
  );
}

const VALIDATORS = {
  reports: isValidReportTransition,
  expenses: isValidExpenseTransition,
  timesheets: isValidTimesheetTransition,
};

/**
 * A submission, review or signature applies to the content that its author saw, and is only undone
 * by a user who saw it, whatever the clocks say.
 */
export function findUndoneDecisions(journal: Journal, {histories}: ServerSnapshot): string[] {
  const violations = [];
  for (const [id, {entity, entries}] of histories) {
    const isValidTransition = VALIDATORS[entity];
    if (!isValidTransition) {
      continue;
    }
    for (let index = 1; index < entries.length; index++) {
      const entry = entries[index];
      const saves = journal.listSaves(id).filter(save => save.userId === entry.byUserId);
      if (!isValidTransition({previous: entries[index - 1], entry, saves})) {
        violations.push(`undone decision: ${entity}/${id} at history index ${index}`);
      }
    }
  }
  return violations;
}
