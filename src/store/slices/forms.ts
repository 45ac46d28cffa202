import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const RECENT_CURRENCIES = 5;

export interface FormDraft {
  values: unknown;
  /** Files that only this form refers to so far. */
  mediaKeys: string[];
  /** The record version that the user started editing, and the form's values for it. */
  base?: {version: number; values: unknown};
}

/** What forms remember: text that is typed but not saved, and the last choices made. */
export interface Forms {
  drafts: Record<string, FormDraft>;
  lastProjectId: string | null;
  recentCurrencies: string[];
}

const initialState: Forms = {drafts: {}, lastProjectId: null, recentCurrencies: []};

export const formsSlice = createSlice({
  name: 'forms',
  initialState,
  reducers: {
    draftKept(forms, {payload: {key, ...draft}}: PayloadAction<FormDraft & {key: string}>) {
      forms.drafts[key] = draft;
    },
    draftDropped(forms, {payload: key}: PayloadAction<string>) {
      delete forms.drafts[key];
    },
    choicesUsed(forms, {payload}: PayloadAction<{projectId: string; currency?: string}>) {
      forms.lastProjectId = payload.projectId;
      if (payload.currency && payload.currency !== forms.recentCurrencies[0]) {
        const latestFirst = new Set([payload.currency, ...forms.recentCurrencies]);
        forms.recentCurrencies = [...latestFirst].slice(0, RECENT_CURRENCIES);
      }
    },
  },
});

export const {draftKept, draftDropped, choicesUsed} = formsSlice.actions;
