import {mediaKeysOf, type AnyRecord} from '@leadline/domain';
import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {enqueueWrite, withFollowers, type QueuedWrite} from '../outbox/enqueue';
import {buildLostNotices} from '../outbox/lostNotices';
import {
  isContentWrite,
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
    writeQueued(outbox, {payload}: PayloadAction<QueuedWrite>) {
      setItems(outbox, enqueueWrite(current(outbox).items, payload));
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
      const lostItem = items.find(item => item.id === payload.id);
      if (!lostItem) {
        return;
      }
      const otherItems = items.filter(item => item !== lostItem);
      const hasLaterEdit = otherItems.some(
        item => keyOf(item) === keyOf(lostItem) && isContentWrite(item),
      );
      const isAccessChange = lostItem.entity === 'users' && lostItem.deed !== 'edited';
      // A later edit contains this one's text and has a newer `updatedAt`, so it can still win. It
      // does not repeat a change of `role` or `active`.
      if (payload.reason.code === 'stale' && hasLaterEdit && !isAccessChange) {
        return setItems(outbox, otherItems);
      }
      const lostItems = takeOut(outbox, payload.id);
      outbox.notices.push(...buildLostNotices(lostItems, payload.reason, payload.kept));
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
