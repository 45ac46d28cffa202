import {mediaKeysOf, worksOn, type AnyRecord} from '@leadline/domain';
import {createSelector} from '@reduxjs/toolkit';
import {createStableSelector, selectActor, selectRecords, selectTable} from '../selectors';
import type {RootState} from '../state';

/** Files of which this device may hold the only copy. */
export const selectUnsentKeys = createSelector(
  [(state: RootState) => state.stored.outbox, (state: RootState) => state.stored.forms.drafts],
  ({items, notices, toVerify}, drafts) => {
    const records: AnyRecord[] = [
      ...[...items, ...notices, ...toVerify].map(({record}) => record),
      ...[...items, ...notices].flatMap(({signedCopy}) => signedCopy?.signatures ?? []),
    ];
    const typed = Object.values(drafts).flatMap(draft => draft.mediaKeys);
    return new Set([...records.flatMap(mediaKeysOf), ...typed]);
  },
);

/** Signature images that a final PDF made with no signal would need. */
export const selectSigningKeys = createStableSelector(
  [
    state => selectRecords(state, 'signatures'),
    state => selectTable(state, 'timesheets'),
    selectActor,
  ],
  (signatures, sheets, actor) =>
    signatures.flatMap(({timesheetId, projectId, imageKey}) =>
      sheets[timesheetId]?.pdfKey === null && worksOn(actor, projectId) ? imageKey : [],
    ),
);

/** Files on the server's records. */
export const selectCachedKeys = createSelector(
  [
    (state: RootState) => state.stored.cache.tables.expenses,
    (state: RootState) => state.stored.cache.tables.timesheets,
    (state: RootState) => state.stored.cache.tables.signatures,
  ],
  (...tables) =>
    new Set(tables.flatMap(table => Object.values<AnyRecord>(table).flatMap(mediaKeysOf))),
);
