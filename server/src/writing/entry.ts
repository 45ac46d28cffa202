import type {AnyRecord, Change} from '@leadline/domain';
import type {Stamp} from '../database/schema';

export interface Author {
  /** Null for a command run on the server. */
  byUserId: string | null;
  at: string;
}

/** A change that has been accepted and stamped. */
export type Entry = Change & Author & {stamp: Stamp; previous: AnyRecord | undefined};
