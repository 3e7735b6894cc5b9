import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredTemplates } from '@/storage/template.storage';
import type { Template } from '@/types/template';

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
    templateSaved({ templates }, { payload }: PayloadAction<Template>) {
      const index = templates.findIndex(({ id }) => id === payload.id);
      templates[index < 0 ? templates.length : index] = payload;
    },
    templateRemoved(state, { payload }: PayloadAction<string>) {
      state.templates = state.templates.filter(({ id }) => id !== payload);
    },
  },
});

export const { templatesRead, templatesUnreadable, templateSaved, templateRemoved } =
  templatesSlice.actions;
