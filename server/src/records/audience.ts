import {audienceOf, type Change} from '@leadline/domain';

/** Who sees the record, for the rows that must know it without reading the record. */
export function audienceColumns({entity, record}: Pick<Change, 'entity' | 'record'>) {
  const {ownerId = null, projectId = null} = audienceOf(entity, record);
  return {entity, recordId: record.id, audienceOwnerId: ownerId, audienceProjectId: projectId};
}
