import {
  canEditApplication,
  canEditExpense,
  canEditReport,
  withSignature,
  type Actor,
  type AnyRecord,
  type Entity,
  type Tables,
} from '@leadline/domain';
import {keyOf, type OutboxItem, type Subject} from './types';

/**
 * What screens show for a refused write: the user's own text, back in a status where they can fix
 * it. Undefined when there is nothing to fix, as with a decision on someone else's record.
 */
export function editableForm(
  {entity, record}: Subject,
  tables: Tables,
  actor: Actor,
): AnyRecord | undefined {
  switch (entity) {
    case 'projects': {
      const first = record.status === 'planned' ? 'planned' : 'active';
      const status = tables.projects[record.id]?.status ?? first;
      return {...record, status, closedAt: null, closedVersion: null};
    }
    case 'reports': {
      const stored = tables.reports[record.id] ?? {...record, status: 'draft'};
      return canEditReport(actor, stored) ? {...record, status: stored.status} : undefined;
    }
    case 'expenses': {
      const stored = tables.expenses[record.id] ?? {...record, status: 'draft'};
      const {status, reviewerId, rejectReason} = stored;
      return canEditExpense(actor, stored)
        ? {...record, status, reviewerId, rejectReason}
        : undefined;
    }
    case 'card-applications': {
      const editable = {...record, status: 'submitted' as const};
      return canEditApplication(actor, tables[entity][record.id] ?? editable)
        ? editable
        : undefined;
    }
    case 'timesheets': {
      const stored = tables.timesheets[record.id];
      const isDraft = stored ? stored.status === 'draft' : record.ownerId === actor.id;
      const {revision = 1, statusReason = null} = stored ?? {};
      return isDraft
        ? {...record, status: 'draft', revision, statusReason, pdfKey: null}
        : undefined;
    }
    default:
      return undefined;
  }
}

/** Signatures move their sheet's status, and a sheet's edits remove signatures. */
export function bearsOn(item: OutboxItem, entity: Entity): boolean {
  const isSigning = (name: Entity) => name === 'timesheets' || name === 'signatures';
  return item.entity === entity || (isSigning(entity) && isSigning(item.entity));
}

/** The server's copy of one table with the outbox laid over it. */
export function overlay<E extends Entity>(
  entity: E,
  tables: Tables,
  items: OutboxItem[],
  actor: Actor,
): Tables[E] {
  if (items.length === 0) {
    return tables[entity];
  }
  const shown: Tables = {...tables, [entity]: {...tables[entity]}};
  const table: Record<string, AnyRecord> = shown[entity];
  const refusedKeys = new Set(items.filter(item => item.refusal).map(keyOf));

  for (const item of items) {
    const isRefused = refusedKeys.has(keyOf(item));
    if (item.entity === entity && item.deed !== 'deleted') {
      const record = isRefused ? editableForm(item, tables, actor) : item.record;
      if (record) {
        table[record.id] = record;
      }
    } else if (isRefused) {
      continue;
    } else if (item.entity === entity) {
      delete table[item.record.id];
    } else if (item.entity === 'signatures') {
      const sheet = shown.timesheets[item.record.timesheetId];
      if (sheet) {
        table[sheet.id] = withSignature(sheet, item.record);
      }
    } else {
      item.clearsSignatureIds?.forEach(id => delete table[id]);
    }
  }
  return shown[entity];
}
