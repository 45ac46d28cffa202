import type {TermDigest} from '@leadline/domain';
import type {Clock} from '../database/schema';
import type {ResultCache} from '../records/storedFacts';

/** Nearly every write reads these tables, and few change them. */
const CACHED_TABLES = ['users', 'projects', 'assignments'];

/** Bounds the size of a cache, and how long it keeps an expired erased term. */
const MAX_AGE_MS = 5000;

/** Query results that one transaction leaves for the next. */
export interface LookupCache {
  version: string;
  expiresAt: number;
  resultsByTable: Record<string, ResultCache>;
  /** An erasure adds terms and changes a user in the same transaction. */
  erasedTerms?: Promise<TermDigest[]>;
}

/** Returns `cache`, or an empty one if any process has since changed a user or a project. */
export function refreshCache({epoch, latest}: Clock, cache?: LookupCache): LookupCache {
  const version = `${epoch} ${latest.users} ${latest.projects}`;
  const now = performance.now();
  if (cache?.version === version && now < cache.expiresAt) {
    return cache;
  }
  const resultsByTable = Object.fromEntries(CACHED_TABLES.map(table => [table, new Map()]));
  return {version, expiresAt: now + MAX_AGE_MS, resultsByTable};
}
