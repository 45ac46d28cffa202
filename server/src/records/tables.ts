import {ENTITIES, recordSchemas, reportIdsOf, type Entity, type RecordOf} from '@leadline/domain';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {columnList, type Condition} from '../database/fragments';

// Each entity has a table of the same name, with a column for each of its record's fields.

export const tableOf = (entity: Entity) => entity.replace('-', '_');

const ASSIGNEE_IDS = sql`array(
  select user_id::text from assignments where project_id = projects.id order by position
) as assignee_ids`;

function selectionOf(entity: Entity) {
  const fields = Object.keys(recordSchemas[entity].shape);
  const columns = columnList(fields.filter(field => field !== 'assigneeIds'));
  return entity === 'projects' ? sql`${columns}, ${ASSIGNEE_IDS}` : columns;
}

const selections = new Map(ENTITIES.map(entity => [entity, selectionOf(entity)]));

/** What follows `select` to give whole records. */
export const recordsFrom = (entity: Entity) =>
  sql`${selections.get(entity)} from ${sql.table(tableOf(entity))}`;

export async function selectRecords<E extends Entity>(db: Database, entity: E, where: Condition) {
  const {rows} = await sql<RecordOf<E>>`select ${recordsFrom(entity)} where ${where}`.execute(db);
  return rows;
}

const rowMakers: {[E in Entity]?: (record: RecordOf<E>) => object} = {
  projects: ({assigneeIds, ...project}) => ({...project, foldedCode: project.code.toLowerCase()}),
  timesheets: sheet => ({
    ...sheet,
    reportIds: reportIdsOf(sheet),
    jsonLength: JSON.stringify(sheet).length,
  }),
};

export function rowOf<E extends Entity>(entity: E, record: RecordOf<E>): object {
  return rowMakers[entity]?.(record) ?? record;
}
