import {audienceOf, canSee, type Actor} from '@leadline/domain';
import type {Notice} from '../../../store';

/** A notice outlives a role change, after which it must not show other users' records. */
export function canViewNoticeContent(actor: Actor, {kind, entity, record}: Notice): boolean {
  if (entity === 'users') {
    return actor.role === 'admin';
  }
  // Projects and timesheets have no `ownerId` here, and their unsent versions are the user's work.
  const {ownerId = actor.id} = audienceOf(entity, record);
  const isOwnWork = kind !== 'replaced' && ownerId === actor.id;
  return isOwnWork || canSee(actor, entity, record);
}
