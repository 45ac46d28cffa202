import type {z} from 'zod';
import {canSee, requireReach, type Actor} from '../access';
import {mediaKeysOf} from '../attachments';
import {cardApplicationInput, judgeCardApplication} from '../entities/cardApplication';
import {deletionRequestInput, judgeDeletionRequest} from '../entities/deletionRequest';
import {expenseInput, judgeExpense} from '../entities/expense';
import {judgeProject, projectInput} from '../entities/project';
import {judgeReport, reportInput} from '../entities/report';
import {judgeSignature, signatureInput} from '../entities/signature';
import {isUnsignedDraft, timesheetInput} from '../entities/timesheet';
import {judgeTimesheet} from '../entities/timesheetWrite';
import {judgeUser, userInput} from '../entities/user';
import type {Entity, RecordOf} from '../records';
import {conflict, forbidden, notFound, parseOrRefuse, Refusal} from '../refusal';
import * as field from '../values/fields';
import {removal, type Change} from './change';
import {isStale, type Write, type WriteContext, type Written} from './write';

/** Status changes are missing: only the server writes them. */
export const inputSchemas = {
  users: userInput,
  projects: projectInput,
  reports: reportInput,
  expenses: expenseInput,
  'card-applications': cardApplicationInput,
  timesheets: timesheetInput,
  signatures: signatureInput,
  'deletion-requests': deletionRequestInput,
};

export type WritableEntity = keyof typeof inputSchemas;

type Inputs = {[E in WritableEntity]: z.infer<(typeof inputSchemas)[E]> & Written};

export type InputOf<E extends WritableEntity> = Inputs[E];

const parsers: {[E in WritableEntity]: z.ZodType<InputOf<E>>} = inputSchemas;

/** Each gives the changes to store, the written record's first, or none for a harmless repeat. */
const judges: {
  [E in WritableEntity]: (write: Write<RecordOf<E>, InputOf<E>>) => Promise<Change[]>;
} = {
  users: judgeUser,
  projects: judgeProject,
  reports: judgeReport,
  expenses: judgeExpense,
  'card-applications': judgeCardApplication,
  timesheets: judgeTimesheet,
  signatures: judgeSignature,
  'deletion-requests': judgeDeletionRequest,
};

export interface Verdict<E extends Entity = Entity> {
  /** The written record as it is to be stored. */
  record: RecordOf<E>;
  /** Everything to store, together or not at all. */
  changes: Change[];
  /** The version that this write beat in a conflict. */
  replaced?: RecordOf<E>;
}

/** The record under this id, or undefined if there never was one. Refuses what the actor can't see. */
export async function findVisible<E extends Entity>(
  entity: E,
  id: string,
  {actor, facts}: Pick<WriteContext, 'actor' | 'facts'>,
): Promise<RecordOf<E> | undefined> {
  requireReach(actor, entity);
  const record = await facts.get(entity, parseOrRefuse(field.id, id));
  if (record && !canSee(actor, entity, record)) {
    throw notFound();
  }
  if (!record && (await facts.wasRemoved(entity, id))) {
    throw notFound('deleted');
  }
  return record;
}

async function requireUploads(keys: string[], {current, actor, facts}: Write): Promise<void> {
  const attached = current ? mediaKeysOf(current) : [];
  for (const key of keys) {
    if (!attached.includes(key) && !(await facts.hasUploaded(actor.id, key))) {
      throw new Refusal(422, 'file_missing');
    }
  }
}

async function judgeWritable<E extends WritableEntity>(
  entity: E,
  id: string,
  body: unknown,
  context: WriteContext,
): Promise<Verdict<E>> {
  const current = await findVisible(entity, id, context);
  const write = {...context, id, current, input: parseOrRefuse(parsers[entity], body)};
  if (((body as {id?: unknown}).id ?? id) !== id) {
    throw new Refusal(400, 'malformed');
  }
  const changes = await judges[entity](write);
  const record = (changes[0]?.record ?? current) as RecordOf<E>;
  await requireUploads(mediaKeysOf(record), write);
  return {record, changes, replaced: changes.length > 0 && isStale(write) ? current : undefined};
}

/** Decides what `PUT /entity/id` stores, or rejects with a `Refusal`. It stores nothing itself. */
export async function judgeWrite<E extends Entity>(
  entity: E,
  id: string,
  body: unknown,
  context: WriteContext,
): Promise<Verdict<E>> {
  if (entity === 'status-changes') {
    throw forbidden();
  }
  return judgeWritable(entity as E & WritableEntity, id, body, context);
}

const drafts: {[E in Entity]?: (record: RecordOf<E>) => {ownerId: string; isDraft: boolean}} = {
  reports: report => ({ownerId: report.authorId, isDraft: report.status === 'draft'}),
  expenses: expense => ({ownerId: expense.userId, isDraft: expense.status === 'draft'}),
  timesheets: sheet => ({ownerId: sheet.ownerId, isDraft: isUnsignedDraft(sheet)}),
};

export function canDelete<E extends Entity>(actor: Actor, entity: E, record: RecordOf<E>): boolean {
  const draft = drafts[entity]?.(record);
  return draft?.ownerId === actor.id && draft.isDraft;
}

/** Decides what `DELETE /entity/id` removes, or rejects with a `Refusal`. */
export async function judgeDelete<E extends Entity>(
  entity: E,
  id: string,
  context: Pick<WriteContext, 'actor' | 'facts'>,
): Promise<Change[]> {
  requireReach(context.actor, entity);
  const draftOf = drafts[entity];
  if (!draftOf) {
    throw forbidden('not_deletable');
  }
  if (await context.facts.wasRemoved(entity, parseOrRefuse(field.id, id))) {
    return [];
  }
  const record = await findVisible(entity, id, context);
  if (!record) {
    throw notFound();
  }
  const {ownerId, isDraft} = draftOf(record);
  if (ownerId !== context.actor.id) {
    throw forbidden('not_owner');
  }
  if (!isDraft) {
    throw conflict('not_deletable', record);
  }
  return [removal(entity, record)];
}
