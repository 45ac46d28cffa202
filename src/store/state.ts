import {combineSlices} from '@reduxjs/toolkit';
import {cacheSlice} from './slices/cache';
import {formsSlice} from './slices/forms';
import type {Link} from './slices/link';
import {outboxSlice} from './slices/outbox';
import {sessionSlice} from './slices/session';

export const storedReducer = combineSlices(sessionSlice, cacheSlice, outboxSlice, formsSlice);

export type StoredState = ReturnType<typeof storedReducer>;

export interface RootState {
  stored: StoredState;
  link: Link;
}
