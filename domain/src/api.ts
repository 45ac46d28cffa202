import {z} from 'zod';
import {signatureSchema, type Signature} from './entities/signature';
import {accountSchema} from './entities/user';
import {Limits} from './limits';
import {recordSchemas, type Entity, type RecordOf} from './records';
import * as field from './values/fields';
import {HISTORY_EVENTS, type HistoryEvent} from './writing/change';

export const credentialsSchema = z.object({
  email: field.email,
  password: z.string().min(1).max(1024),
});

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: field.password,
});

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: accountSchema,
});

export const meSchema = z.object({
  user: accountSchema,
  /** Changes when what the user may see does. The device then pulls afresh. */
  scope: z.string(),
  /** Changes when the database is restored from a backup. */
  epoch: z.string(),
  serverTime: field.instant,
  firm: z.object({name: z.string(), address: z.string()}),
});

export const idempotencyKeySchema = z.string().regex(/^[!-~]{1,200}$/);

const batchCallSchema = z.object({
  method: z.enum(['GET', 'PUT', 'DELETE', 'POST']),
  path: z.string().max(500),
  body: z.unknown().optional(),
  idempotencyKey: idempotencyKeySchema.optional(),
  after: field.list(field.count, Limits.batchCalls, 'too_large').optional(),
});

export const batchSchema = z.object({
  calls: field.list(batchCallSchema, Limits.batchCalls, 'too_large'),
  compact: z
    .boolean()
    .optional()
    .describe(
      "A write reply omits its `unchangedFields`. Each item of a page's `records` is either the " +
        'index of an earlier write reply, or consecutive records as one array for each field.',
    ),
});

export const batchReplySchema = z.object({
  status: z.int(),
  body: z.unknown().optional(),
  unchangedFields: z
    .array(z.string())
    .optional()
    .describe("In a compact batch: the fields to copy from the call's body."),
});

export const pageQuerySchema = z.object({
  since: field.instant.optional(),
  projectId: field.id.optional(),
  /** Leaves out the archive as of this moment. */
  horizon: field.instant.optional(),
});

export const pageSchema = (entity: Entity) =>
  z.object({
    records: z.array(recordSchemas[entity]),
    removed: z.array(field.id),
    cursor: field.instant,
    more: z.boolean(),
  });

export const historySchema = (entity: Entity) =>
  z.object({
    entries: z.array(
      z.object({
        at: field.instant,
        byUserId: field.id.nullable(),
        event: z.enum(HISTORY_EVENTS),
        record: recordSchemas[entity],
        signatures: z.array(signatureSchema).optional(),
      }),
    ),
  });

export const activitySchema = z.object({lastSyncedAt: z.record(z.string(), field.instant)});

export type Credentials = z.infer<typeof credentialsSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type Me = z.infer<typeof meSchema>;
export type Firm = Me['firm'];
export type BatchCall = z.infer<typeof batchCallSchema>;
export type BatchReply = z.infer<typeof batchReplySchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type Activity = z.infer<typeof activitySchema>;

export interface Page<E extends Entity = Entity> {
  records: RecordOf<E>[];
  removed: string[];
  cursor: string;
  more: boolean;
}

/** The stored record. A write that won a conflict also gets the version that it replaced. */
export type WriteReply<E extends Entity = Entity> = RecordOf<E> & {replaced?: RecordOf<E>};

export interface HistoryEntry<E extends Entity = Entity> {
  at: string;
  /** Null for a command run on the server. */
  byUserId: string | null;
  event: HistoryEvent;
  record: RecordOf<E>;
  /** On a timesheet: the signatures that it held after this step. */
  signatures?: Signature[];
}
