import {
  closedBefore,
  SETTLED_STATUSES,
  type AnyRecord,
  type Entity,
  type Tables,
} from '@leadline/domain';

const settledStatuses: Partial<Record<Entity, string[]>> = SETTLED_STATUSES;

/** Whether a pull with this horizon might leave the record out. */
export function isArchived(
  entity: Entity,
  record: AnyRecord,
  tables: Tables,
  horizon: string,
): boolean {
  if ('timesheetId' in record) {
    const sheet = tables.timesheets[record.timesheetId];
    return (
      record.updatedAt < horizon && (!sheet || isArchived('timesheets', sheet, tables, horizon))
    );
  }
  const project = 'projectId' in record ? tables.projects[record.projectId ?? ''] : undefined;
  const isSettled =
    'status' in record
      ? settledStatuses[entity]?.includes(record.status)
      : entity === 'status-changes';
  return !!project && !!isSettled && closedBefore(project, horizon) && record.updatedAt < horizon;
}
