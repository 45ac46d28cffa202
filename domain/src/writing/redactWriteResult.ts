import {findIdentity, type TermDigest} from '../erasedTerms';
import {scrubIdentity} from '../erasure';
import type {AnyRecord, Entity} from '../records';
import type {Verdict} from './judge';
import type {WriteContext} from './write';

type RedactionContext = Pick<WriteContext, 'facts' | 'sha256'>;

/** Joins every string in `value` with NUL, which no stored text contains. */
function joinStrings(value: unknown): string {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).map(joinStrings).join('\0');
  }
  return typeof value === 'string' ? value : '';
}

/** Leaves out terms that the record's project contains: those name its client or vessel. */
async function findErasedIdentity(
  record: AnyRecord,
  digests: TermDigest[],
  {facts, sha256}: RedactionContext,
) {
  const projectId = 'projectId' in record ? record.projectId : null;
  const projectText = projectId ? joinStrings(await facts.get('projects', projectId)) : '';
  return findIdentity(joinStrings(record), digests, sha256, projectText);
}

/** Removes erased people from an accepted write, whose device may not know of the erasure yet. */
export async function redactWriteResult<E extends Entity>(
  entity: E,
  result: Verdict<E>,
  digests: TermDigest[],
  context: RedactionContext,
): Promise<Verdict<E>> {
  const [change, ...otherChanges] = result.changes;
  // A client or vessel can share the person's name, so a manager must be able to enter it again.
  const isCurrentProjectEdit = entity === 'projects' && !result.replaced;
  if (!change || digests.length === 0 || isCurrentProjectEdit) {
    return result;
  }
  const identity = await findErasedIdentity(result.record, digests, context);
  if (Object.values(identity).flat().length === 0) {
    return result;
  }
  const {facts, sha256} = context;
  const users = [
    ...(await facts.find('users', {active: true})),
    ...(await facts.find('users', {active: false})),
  ];
  const record = scrubIdentity(entity, result.record, {identity, users, sha256});
  return {...result, record, changes: [{...change, record}, ...otherChanges]};
}
