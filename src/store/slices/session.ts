import type {Account, Firm} from '@leadline/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

export interface Session {
  user: Account;
  firm: Firm;
  /** Added to the device's clock, it gives the server's. */
  clockOffsetMs: number;
  lastSyncedAt: string | null;
}

export function newSession(user: Account): Session {
  return {user, firm: {name: '', address: ''}, clockOffsetMs: 0, lastSyncedAt: null};
}

export const sessionSlice = createSlice({
  name: 'session',
  // A store is only ever made for someone who is signed in, with their session preloaded.
  initialState: {} as Session,
  reducers: {
    sessionUpdated(session, {payload}: PayloadAction<Omit<Session, 'lastSyncedAt'>>) {
      // Role `none` pulls no work records, so the first role starts a first sync.
      if (session.user.role === 'none' && payload.user.role !== 'none') {
        session.lastSyncedAt = null;
      }
      // Equal values keep their identity, so that an idle sync redraws nothing.
      if (!shallowEqual(session.user, payload.user)) {
        session.user = payload.user;
      }
      Object.assign(session.firm, payload.firm);
      session.clockOffsetMs = payload.clockOffsetMs;
    },
    syncCompleted(session, {payload}: PayloadAction<string>) {
      session.lastSyncedAt = payload;
    },
  },
});

export const {sessionUpdated, syncCompleted} = sessionSlice.actions;
