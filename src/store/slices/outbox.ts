import {mediaKeysOf, type AnyRecord} from '@leadline/domain';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {enqueue, withFollowers} from '../outbox/enqueue';
import {
  keyOf,
  type Notice,
  type Outbox,
  type OutboxItem,
  type Reason,
  type Subject,
} from '../outbox/types';

const initialState: Outbox = {items: [], notices: [], uploadedKeys: [], toVerify: []};

function setItems(outbox: Outbox, items: OutboxItem[]) {
  const waitingFiles = new Set(items.flatMap(item => mediaKeysOf(item.record)));
  outbox.items = items;
  outbox.uploadedKeys = outbox.uploadedKeys.filter(key => waitingFiles.has(key));
}

/** Removes the item with what was built on it, and returns them. */
function takeOut(outbox: Outbox, id: string): OutboxItem[] {
  const {items} = current(outbox);
  const item = items.find(other => other.id === id);
  const taken = item ? withFollowers(items, item) : [];
  setItems(
    outbox,
    items.filter(other => !taken.includes(other)),
  );
  return taken;
}

const itemsWith = (outbox: Outbox, ids: string[]) =>
  outbox.items.filter(({id}) => ids.includes(id));

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued(outbox, {payload}: PayloadAction<{item: OutboxItem; isOnServer: boolean}>) {
      setItems(outbox, enqueue(current(outbox).items, payload.item, payload.isOnServer));
    },

    writesSent(outbox, {payload: ids}: PayloadAction<string[]>) {
      itemsWith(outbox, ids).forEach(item => item.attempts++);
    },

    /** Later writes to each record now start from the version that the server gave it. */
    writesAccepted(outbox, {payload}: PayloadAction<{item: OutboxItem; version: number}[]>) {
      const acceptedIds = new Set(payload.map(({item}) => item.id));
      const versions = new Map(payload.map(({item, version}) => [keyOf(item), version]));
      const rest = current(outbox).items.filter(item => !acceptedIds.has(item.id));
      setItems(
        outbox,
        rest.map(item => {
          const version = versions.get(keyOf(item));
          return version ? ({...item, record: {...item.record, version}} as OutboxItem) : item;
        }),
      );
    },

    writesRefused(outbox, {payload}: PayloadAction<{ids: string[]; reason: Reason}>) {
      for (const item of itemsWith(outbox, payload.ids)) {
        item.refusal = payload.reason;
      }
    },

    writeLost(outbox, {payload}: PayloadAction<{id: string; reason: Reason; kept?: AnyRecord}>) {
      const {items} = current(outbox);
      const loser = items.find(item => item.id === payload.id);
      const rest = items.filter(item => item !== loser);
      // A later save of the same record holds this one's text, and is newer, so it may yet win.
      if (
        loser &&
        payload.reason.code === 'stale' &&
        rest.some(item => keyOf(item) === keyOf(loser))
      ) {
        return setItems(outbox, rest);
      }
      const lost = takeOut(outbox, payload.id);
      // The last write to a record holds all of its text, and the last signed copy every signature.
      const latest = new Map(lost.map(item => [item.signedCopy ? 'signed' : keyOf(item), item]));
      for (const {id, entity, record, deed, signedCopy} of latest.values()) {
        const kept = entity === loser?.entity ? payload.kept : undefined;
        const {reason} = payload;
        outbox.notices.push({
          id,
          kind: 'lost',
          entity,
          record,
          kept,
          deed,
          reason,
          signedCopy,
        } as Notice);
      }
    },

    writesRetried(outbox, {payload: ids}: PayloadAction<string[]>) {
      for (const item of itemsWith(outbox, ids)) {
        const files = item.refusal?.code === 'file_missing' ? mediaKeysOf(item.record) : [];
        outbox.uploadedKeys = outbox.uploadedKeys.filter(key => !files.includes(key));
        delete item.refusal;
      }
    },

    writeDiscarded(outbox, {payload: id}: PayloadAction<string>) {
      takeOut(outbox, id);
    },

    fileUploaded(outbox, {payload: key}: PayloadAction<string>) {
      outbox.uploadedKeys.push(key);
    },

    noticesAdded(outbox, {payload}: PayloadAction<Notice[]>) {
      outbox.notices.push(...payload);
    },

    noticesDismissed(outbox, {payload: ids}: PayloadAction<string[]>) {
      outbox.notices = outbox.notices.filter(notice => !ids.includes(notice.id));
    },

    toVerifyChanged(outbox, {payload}: PayloadAction<Subject[]>) {
      outbox.toVerify = payload;
    },
  },
});

export const {
  writeQueued,
  writesSent,
  writesAccepted,
  writesRefused,
  writeLost,
  writesRetried,
  writeDiscarded,
  fileUploaded,
  noticesAdded,
  noticesDismissed,
  toVerifyChanged,
} = outboxSlice.actions;
