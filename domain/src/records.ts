import type {z} from 'zod';
import {cardApplicationSchema} from './entities/cardApplication';
import {deletionRequestSchema} from './entities/deletionRequest';
import {expenseSchema} from './entities/expense';
import {projectSchema, statusChangeSchema} from './entities/project';
import {reportSchema} from './entities/report';
import {signatureSchema} from './entities/signature';
import {timesheetSchema} from './entities/timesheet';
import {userSchema} from './entities/user';

/** By route name, with what others refer to first. */
export const recordSchemas = {
  users: userSchema,
  projects: projectSchema,
  'status-changes': statusChangeSchema,
  reports: reportSchema,
  expenses: expenseSchema,
  'card-applications': cardApplicationSchema,
  timesheets: timesheetSchema,
  signatures: signatureSchema,
  'deletion-requests': deletionRequestSchema,
};

export type Entity = keyof typeof recordSchemas;

export const ENTITIES = Object.keys(recordSchemas) as Entity[];

type Records = {[E in Entity]: z.infer<(typeof recordSchemas)[E]>};

export type RecordOf<E extends Entity> = Records[E];

export type AnyRecord = RecordOf<Entity>;

/** Records by entity and id. */
export type Tables = {[E in Entity]: Record<string, RecordOf<E>>};

export function emptyTables(): Tables {
  return Object.fromEntries(ENTITIES.map(entity => [entity, {}])) as Tables;
}
