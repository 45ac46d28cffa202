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
import {isContentWrite, keyOf, type OutboxItem, type Subject} from './types';

/**
 * The refused write's `record`, reset to a status in which `actor` can edit it. Undefined when
 * the write has no editable content, such as a review of another user's record.
 */
export function getEditableRecord(
  {entity, record}: Subject,
  tables: Tables,
  actor: Actor,
): AnyRecord | undefined {
  switch (entity) {
    case 'projects': {
      const initialStatus = record.status === 'planned' ? 'planned' : 'active';
      const status = tables.projects[record.id]?.status ?? initialStatus;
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
      const statusReason = stored?.statusReason ?? null;
      return isDraft ? {...record, status: 'draft', statusReason, pdfKey: null} : undefined;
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

const getRefusedKeys = (items: OutboxItem[]) =>
  new Set(items.filter(item => item.refusal).map(keyOf));

/**
 * The items that screens leave out: the writes to a refused record that cannot be edited, and the
 * signatures and PDFs that depend on them. No later write is built on these.
 */
export function findHiddenItemIds(items: OutboxItem[], tables: Tables, actor: Actor): Set<string> {
  const refusedKeys = getRefusedKeys(items);
  const hiddenIds = new Set<string>();
  for (const item of items) {
    const isHidden = refusedKeys.has(keyOf(item))
      ? !isContentWrite(item) || !getEditableRecord(item, tables, actor)
      : item.signedCopy && item.dependsOn.some(id => hiddenIds.has(id));
    if (isHidden) {
      hiddenIds.add(item.id);
    }
  }
  return hiddenIds;
}

/** The cached table of `entity` with `items` applied in order. */
export function applyOverlay<E extends Entity>(
  entity: E,
  tables: Tables,
  items: OutboxItem[],
  actor: Actor,
): Tables[E] {
  if (items.length === 0) {
    return tables[entity];
  }
  const result: Tables = {...tables, [entity]: {...tables[entity]}};
  const table: Record<string, AnyRecord> = result[entity];
  const refusedKeys = getRefusedKeys(items);
  const hiddenIds = findHiddenItemIds(items, tables, actor);

  for (const item of items.filter(({id}) => !hiddenIds.has(id))) {
    if (item.entity === entity && item.deed === 'deleted') {
      delete table[item.record.id];
    } else if (item.entity === entity) {
      const editable = refusedKeys.has(keyOf(item))
        ? getEditableRecord(item, tables, actor)
        : undefined;
      table[item.record.id] = editable ?? item.record;
    } else if (item.entity === 'signatures') {
      const sheet = result.timesheets[item.record.timesheetId];
      if (sheet) {
        table[sheet.id] = withSignature(sheet, item.record);
      }
    } else {
      item.clearsSignatureIds?.forEach(id => delete table[id]);
    }
  }
  return result[entity];
}
