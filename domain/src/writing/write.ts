import type {Actor} from '../access';
import type {Firm} from '../api';
import type {AnyRecord} from '../records';
import {conflict, forbidden, invalidField} from '../refusal';
import type {Facts} from './facts';

export interface WriteContext {
  actor: Actor;
  facts: Facts;
  firm: Firm;
  now: string;
  /** The last date that is not in the future: the device's own, or UTC+14's on the server. */
  today: string;
  sha256(text: string): string;
  newId(): string;
}

export interface Written {
  updatedAt?: string;
  baseVersion?: number;
}

/** One write as an entity's rules see it: well formed, and on a record that the actor may see. */
export interface Write<Stored = AnyRecord, Input = Written> extends WriteContext {
  id: string;
  input: Input;
  current: Stored | undefined;
}

/** The writer started from a version that has since been replaced. */
export function isStale({input, current}: Write): boolean {
  return !!current && input.baseVersion !== undefined && input.baseVersion !== current.version;
}

/** The last step of every rule: refuses the loser of a conflict, or stamps the next version. */
export function nextVersion({id, input, current, now}: Write) {
  const updatedAt = input.updatedAt && input.updatedAt < now ? input.updatedAt : now;
  if (!current) {
    return {id, version: 1, updatedAt};
  }
  const isNewer = updatedAt > current.updatedAt;
  if (!isNewer && input.baseVersion !== current.version) {
    throw conflict('stale', current);
  }
  return {id, version: current.version + 1, updatedAt: isNewer ? updatedAt : current.updatedAt};
}

/** A step that cannot be taken is a conflict if the status moved after the writer looked. */
export function wrongStep(write: Write) {
  return isStale(write) ? conflict('stale', write.current) : invalidField('status', 'status_step');
}

export function requireOwnName(actor: Actor, namedId: string | null): void {
  if (namedId !== null && namedId !== actor.id) {
    throw forbidden('names_another_person');
  }
}

export function differs<T>(a: T, b: T, fields: readonly (keyof T)[]): boolean {
  return fields.some(name => JSON.stringify(a[name]) !== JSON.stringify(b[name]));
}

export function pick<T, K extends keyof T>(source: T, fields: readonly K[]): Pick<T, K> {
  return Object.fromEntries(fields.map(name => [name, source[name]])) as Pick<T, K>;
}
