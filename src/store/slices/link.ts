import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** How syncing is going just now. It is never stored. */
export interface Link {
  /** False when the device has no network, or the server did not answer over it. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync stopped short although the server was in reach. */
  fault: 'storage' | 'server' | null;
  /** The share sent of each file that is on its way, by key. */
  uploads: Record<string, number>;
}

const initialState: Link = {isOnline: true, isSyncing: false, fault: null, uploads: {}};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    linkChanged(link, {payload}: PayloadAction<Partial<Link>>) {
      Object.assign(link, payload);
    },
    uploadMoved(link, {payload}: PayloadAction<{key: string; fraction: number}>) {
      link.uploads[payload.key] = payload.fraction;
    },
    uploadEnded(link, {payload: key}: PayloadAction<string>) {
      delete link.uploads[key];
    },
  },
});

export const {linkChanged, uploadMoved, uploadEnded} = linkSlice.actions;
