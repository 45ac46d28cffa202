import {z} from 'zod';
import {conflict, forbidden, invalidField} from '../refusal';
import * as field from '../values/fields';
import {put, type Change} from '../writing/change';
import {nextVersion, requireOwnName, type Write} from '../writing/write';
import {hasOtherAdmin} from './user';

const status = z.enum(['open', 'done']);

export const deletionRequestSchema = z.object({
  ...field.stored,
  userId: field.id,
  requestedAt: field.instant,
  status,
});

export const deletionRequestInput = z.object({
  ...field.written,
  userId: field.orNull(field.id),
  status: status.default('open'),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

type RequestWrite = Write<DeletionRequest, z.infer<typeof deletionRequestInput>>;

async function ask(write: RequestWrite): Promise<Change[]> {
  const {actor, input, facts} = write;
  requireOwnName(actor, input.userId);
  if (input.status !== 'open') {
    throw forbidden();
  }
  const [earlier] = await facts.find('deletion-requests', {userId: actor.id});
  if (earlier) {
    throw conflict('deletion_requested', earlier);
  }
  const stamp = nextVersion(write);
  const request = {...stamp, userId: actor.id, requestedAt: stamp.updatedAt, status: input.status};
  return [put('deletion-requests', request, 'created')];
}

/** Whoever stores an `erased` change must erase the person in the same transaction. */
export async function judgeDeletionRequest(write: RequestWrite): Promise<Change[]> {
  const {actor, input, current, facts} = write;
  if (!current) {
    return ask(write);
  }
  if (input.status === current.status) {
    return [];
  }
  if (actor.role !== 'admin') {
    throw forbidden();
  }
  if (current.status === 'done') {
    throw conflict('account_erased', current);
  }
  if (!(await hasOtherAdmin(current.userId, facts))) {
    throw invalidField('status', 'last_admin');
  }
  return [put('deletion-requests', {...current, ...nextVersion(write), status: 'done'}, 'erased')];
}
