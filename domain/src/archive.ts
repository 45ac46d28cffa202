import type {Project} from './entities/project';
import type {Entity} from './records';
import {DAY_MS} from './values/dates';

// A device leaves the archive on the server: the settled records of projects that closed before its
// horizon, unless they have changed since.

export const horizonAt = (now: string) => new Date(Date.parse(now) - 90 * DAY_MS).toISOString();

/** The statuses in which a record awaits nobody. A signature goes with its timesheet. */
export const SETTLED_STATUSES = {
  reports: ['submitted'],
  expenses: ['approved'],
  timesheets: ['customer_signed', 'void'],
} satisfies Partial<Record<Entity, string[]>>;

export const ARCHIVED_ENTITIES = [
  'status-changes',
  'reports',
  'expenses',
  'timesheets',
  'signatures',
] as const satisfies Entity[];

export function closedBefore(project: Project, horizon: string): boolean {
  return project.closedAt !== null && project.closedAt < horizon;
}
