import {audienceOf, ENTITIES, type AnyRecord, type Entity} from '@leadline/domain';
import {sql} from 'kysely';
import {insertAll, isAnyOf} from '../database/fragments';
import type {Schema} from '../database/schema';
import {audienceColumns} from '../records/audience';
import {rowOf, tableOf} from '../records/tables';
import type {Entry} from './entry';

const idOf = (entry: Entry) => entry.record.id;

const lastOfEach = (entries: Entry[]) => [
  ...new Map(entries.map(entry => [idOf(entry), entry])).values(),
];

function historyRows(entry: Entry): Schema['history'][] {
  if (entry.op === 'remove') {
    return [];
  }
  const {entity, stamp, at, byUserId, event, record, signatures = null} = entry;
  return [{entity, recordId: record.id, stamp, at, byUserId, event, record, signatures}];
}

function tombstoneRows({op, entity, record, previous, stamp}: Entry): Schema['tombstones'][] {
  const placeOf = (version: AnyRecord) => ({
    ...audienceColumns({entity, record: version}),
    projectId: 'projectId' in version ? version.projectId : null,
    stamp,
  });
  if (op === 'remove') {
    return [{...placeOf(record), cause: 'deleted'}];
  }
  const sharedWith = previous && audienceOf(entity, previous).projectId;
  const hasLeft = sharedWith && sharedWith !== audienceOf(entity, record).projectId;
  return hasLeft ? [{...placeOf(previous), cause: 'moved'}] : [];
}

function deleteRecords(entity: Entity, ids: string[]) {
  return [
    sql`delete from ${sql.table(tableOf(entity))} where ${isAnyOf('id', ids)}`,
    sql`delete from history where entity = ${entity} and ${isAnyOf('recordId', ids)}`,
  ];
}

function replaceAssignments(projects: Entry[]) {
  const rows = projects.flatMap(({record}): Schema['assignments'][] =>
    'assigneeIds' in record
      ? record.assigneeIds.map((userId, position) => ({projectId: record.id, userId, position}))
      : [],
  );
  return [
    sql`delete from assignments where ${isAnyOf('projectId', projects.map(idOf))}`,
    ...insertAll('assignments', rows),
  ];
}

/** The statements that store these entries, touching no row twice. */
export function statementsFor(entries: Entry[]) {
  const history: Schema['history'][] = [];
  const records = ENTITIES.flatMap(entity => {
    const own = entries.filter(entry => entry.entity === entity);
    const removedIds = own.filter(entry => entry.op === 'remove').map(idOf);
    const kept = own.filter(entry => !removedIds.includes(idOf(entry)));
    const latest = lastOfEach(kept);
    const rows = latest.map(({record, stamp}) => ({...rowOf(entity, record), stamp}));
    history.push(...kept.flatMap(historyRows));
    return [
      ...insertAll(tableOf(entity), rows, ['id']),
      ...(removedIds.length > 0 ? deleteRecords(entity, removedIds) : []),
      ...(entity === 'projects' && latest.length > 0 ? replaceAssignments(latest) : []),
    ];
  });
  return [
    ...records,
    ...insertAll('history', history),
    ...insertAll('tombstones', entries.flatMap(tombstoneRows)),
  ];
}
