import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredTemplates } from '@/storage/template.storage';

/** The user's templates, read when a screen first needs them. */
export interface TemplatesState extends StoredTemplates {
  status: 'loading' | 'ready' | 'failed';
  failure: string | null;
}

const initialState: TemplatesState = {
  status: 'loading',
  failure: null,
  templates: [],
  damagedCount: 0,
};

export const templatesSlice = createSlice({
  name: 'templates',
  initialState,
  reducers: {
    templatesRead(state, { payload }: PayloadAction<StoredTemplates>) {
      return { ...state, ...payload, status: 'ready', failure: null };
    },
    templatesUnreadable(state, { payload }: PayloadAction<string>) {
      return { ...state, status: 'failed', failure: payload };
    },
  },
});

export const { templatesRead, templatesUnreadable } = templatesSlice.actions;
