import {
  Limits,
  Refusal,
  type AnyRecord,
  type BatchCall,
  type BatchReply,
  type Entity,
  type Tables,
  type WriteReply,
} from '@leadline/domain';
import type {UnknownAction} from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import {errorFor, isSuccess} from '../../services/api';
import {keyOf, type Notice, type OutboxItem} from '../outbox/types';
import {signatureAccepted, tableChanged} from '../slices/cache';
import {noticesAdded, writeLost, writesAccepted, writesRefused} from '../slices/outbox';

// Small enough to cross a poor link between two dropouts.
const BATCH_CHARACTERS = 500_000;

export function fitInBatch(items: OutboxItem[]): OutboxItem[] {
  let characters = 0;
  return items.slice(0, Limits.batchCalls).filter((item, index) => {
    characters += JSON.stringify(item.record).length;
    return index === 0 || characters <= BATCH_CHARACTERS;
  });
}

export function buildWriteCalls(items: OutboxItem[]): BatchCall[] {
  const indexes = new Map(items.map((item, index) => [item.id, index]));
  return items.map(item => {
    const {idempotencyKey, projectVersion, clearsSignatureIds, omittedFields = []} = item;
    const path = `/${keyOf(item)}`;
    if (item.deed === 'deleted') {
      return {method: 'DELETE', path};
    }
    const {id, version: baseVersion, ...fields} = item.record;
    const body = {...omit(fields, omittedFields), baseVersion, projectVersion, clearsSignatureIds};
    const after = item.dependsOn.flatMap(dependencyId => indexes.get(dependencyId) ?? []);
    return {method: 'PUT', path, body, idempotencyKey, after};
  });
}

interface Accepted {
  item: OutboxItem;
  reply?: WriteReply;
}

interface Outcomes {
  accepted: Accepted[];
  refused: {item: OutboxItem; refusal: Refusal}[];
  /** Items that failed with a retryable error. */
  failed: OutboxItem[];
}

export function classifyReplies(items: OutboxItem[], replies: BatchReply[]): Outcomes {
  const outcomes: Outcomes = {accepted: [], refused: [], failed: []};
  replies.forEach(({status, body}, index) => {
    const item = items[index];
    if (!item || status === 424) {
      return;
    }
    // For a record that the server has acknowledged, 404 means that the user has lost access to it.
    const wasNeverStored = status === 404 && item.record.version === 0;
    if (item.deed === 'deleted' && (isSuccess(status) || wasNeverStored)) {
      outcomes.accepted.push({item});
    } else if (isSuccess(status)) {
      outcomes.accepted.push({item, reply: body as WriteReply});
    } else {
      const error = errorFor(status, body);
      if (error instanceof Refusal && isAboutTheWrite(error)) {
        outcomes.refused.push({item, refusal: error});
      } else {
        outcomes.failed.push(item);
      }
    }
  });
  return outcomes;
}

/** The others are about the sign-in or the moment, and pass. */
export const isAboutTheWrite = ({status, body}: Refusal) =>
  status !== 401 && status !== 429 && body.code !== 'password_change_required';

export function buildAcceptanceActions(accepted: Accepted[], tables: Tables): UnknownAction[] {
  const changes = new Map<Entity, {records: AnyRecord[]; removed: string[]}>();
  const getTableChange = (entity: Entity) => {
    const change = changes.get(entity) ?? {records: [], removed: []};
    changes.set(entity, change);
    return change;
  };
  const notices: Notice[] = [];
  for (const {item, reply} of accepted) {
    if (!reply) {
      getTableChange(item.entity).removed.push(item.record.id);
      continue;
    }
    const {replaced, ...record} = reply;
    // A replayed write returns its original version, which can be older than the cached one.
    if (record.version > (tables[item.entity][record.id]?.version ?? 0)) {
      getTableChange(item.entity).records.push(record);
    }
    getTableChange('signatures').removed.push(...(item.clearsSignatureIds ?? []));
    if (replaced && item.deed !== 'pdf_attached') {
      const {id, entity, deed} = item;
      notices.push({id, kind: 'replaced', entity, record: replaced, kept: record, deed} as Notice);
    }
  }
  return [
    writesAccepted(accepted.map(({item, reply}) => ({item, version: reply?.version ?? 0}))),
    noticesAdded(notices),
    ...[...changes].map(([entity, change]) => tableChanged({entity, ...change})),
    ...accepted.flatMap(({item}) =>
      item.entity === 'signatures' ? signatureAccepted(item.record) : [],
    ),
  ];
}

export function refusalActions(item: OutboxItem, {status, body}: Refusal): UnknownAction[] {
  const {id, entity} = item;
  const {code, message, fields, record: kept} = body;
  const reason = {code, message, fields};
  if (code === 'deleted') {
    return [writeLost({id, reason}), tableChanged({entity, removed: [item.record.id]})];
  }
  if (status === 409) {
    return [writeLost({id, reason, kept}), tableChanged({entity, records: kept ? [kept] : []})];
  }
  return [writesRefused({ids: [id], reason})];
}
