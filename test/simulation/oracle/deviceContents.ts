import {isDeepStrictEqual} from 'node:util';
import {mediaKeysOf, type Tables} from '@leadline/domain';
import type {SimulatedDevice} from '../simulatedDevice';
import type {Journal} from './journal';

/** The access table, written out again so that the check does not depend on the domain's rules. */
function isVisible(entity: string, record, user, tables: Tables): boolean {
  if (user.role === 'none') {
    return entity === 'users' && record.id === user.id;
  }
  const canReadAll = user.role === 'manager' || user.role === 'admin';
  const isAssigned = projectId => tables.projects[projectId].assigneeIds.includes(user.id);
  switch (entity) {
    case 'users':
      return true;
    case 'projects':
      return canReadAll || isAssigned(record.id);
    case 'reports': {
      const isShared = record.status !== 'draft' && isAssigned(record.projectId);
      return canReadAll || isShared || record.authorId === user.id;
    }
    case 'expenses':
      return canReadAll || record.userId === user.id;
    case 'card-applications':
    case 'deletion-requests':
      return user.role === 'admin' || record.userId === user.id;
    default:
      return canReadAll || isAssigned(record.projectId);
  }
}

function getExpectedRecord(entity: string, id: string, user, tables: Tables) {
  const record = tables[entity][id];
  if (!record || !isVisible(entity, record, user, tables)) {
    return undefined;
  }
  if (entity === 'users' && user.role !== 'admin' && id !== user.id) {
    const {email, createdAt, mustChangePassword, ...publicFields} = record;
    return publicFields;
  }
  return record;
}

/** The device's cache equals the part of the server's tables that its user may see. */
export function findCacheDifferences(device: SimulatedDevice, tables: Tables): string[] {
  const user = tables.users[device.user.id];
  const violations = [];
  for (const [entity, cached] of Object.entries(device.stored.cache.tables)) {
    for (const id of new Set([...Object.keys(cached), ...Object.keys(tables[entity])])) {
      const expected = getExpectedRecord(entity, id, user, tables);
      if (!isDeepStrictEqual(cached[id], expected)) {
        const versions = `version ${cached[id]?.version}, expected ${expected?.version}`;
        violations.push(`wrong cache: ${entity}/${id} on ${device.name} has ${versions}`);
      }
    }
  }
  const foreignKeys = [...device.phone.stored.keys()].filter(
    key => key.startsWith('cache/') && key.split('/')[1] !== user.id,
  );
  return [...violations, ...foreignKeys.map(key => `foreign cache: ${key} on ${device.name}`)];
}

/** The device keeps the files of its unsent saves, and no file that nothing refers to. */
export function findFileDifferences(device: SimulatedDevice, journal: Journal): string[] {
  const {cache, outbox} = device.stored;
  const directory = `media/${device.user.id}/`;
  const storedKeys = [...device.phone.kept.keys()]
    .filter(name => name.startsWith(directory))
    .map(name => name.slice(directory.length));
  const references = JSON.stringify([cache.tables, outbox.items, outbox.notices]);
  const unreferencedKeys = storedKeys.filter(key => !references.includes(key));
  const lostKeys = [...outbox.items, ...outbox.notices]
    .flatMap(({record}) => mediaKeysOf(record))
    .filter(key => !storedKeys.includes(key) && !journal.uploadedKeys.has(key));
  return [
    ...unreferencedKeys.map(key => `unreferenced file: ${key} on ${device.name}`),
    ...lostKeys.map(key => `lost file: ${key} on ${device.name}`),
  ];
}

/** An item may remain only if it was refused or depends on an item that was. */
export function findStuckItems(device: SimulatedDevice): string[] {
  const stoppedIds = new Set();
  const violations = [];
  for (const {id, refusal, dependsOn, entity, record} of device.stored.outbox.items) {
    if (refusal?.message || dependsOn.some(otherId => stoppedIds.has(otherId))) {
      stoppedIds.add(id);
    } else {
      violations.push(`stuck item: ${entity}/${record.id} on ${device.name}`);
    }
  }
  return violations;
}
