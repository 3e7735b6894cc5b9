import { CARD } from '@/constants/card';
import { timeOfEdit } from '@/rules/editTime';
import { explain } from '@/rules/failure';
import type { Template } from '@/types/template';

import type { Thunk } from './store.types';
import {
  templateRemoved,
  templateSaved,
  templatesRead,
  templatesUnreadable,
} from './templates.slice';

/** Never rejects: a failure becomes the templates' state. */
export const readTemplates =
  (): Thunk =>
  async (dispatch, _, { storage }) => {
    try {
      dispatch(templatesRead(await storage.templates.list()));
    } catch (error) {
      dispatch(templatesUnreadable(explain(error, "Couldn't open your templates.")));
    }
  };

/** Never rejects: whatever it leaves, the next sweep takes. */
export const sweepFiles =
  (): Thunk =>
  (_, getState, { storage }) =>
    storage.sweeper.sweep(getState().studioDraft.value?.layers).catch(() => {});

/** Saves over the template with this id, or as a new one. */
export const saveTemplate =
  ({ id, name, layers }: Pick<Template, 'id' | 'name' | 'layers'>): Thunk =>
  async (dispatch, getState, { storage }) => {
    const earlier = getState().templates.templates.find((template) => template.id === id);
    const updatedAt = timeOfEdit(earlier);
    const createdAt = earlier?.createdAt ?? updatedAt;
    const template = { id, name, builtIn: false, ...CARD, layers, createdAt, updatedAt };
    await storage.templates.save(template);
    dispatch(templateSaved(template));
  };

export const deleteTemplate =
  (id: string): Thunk =>
  async (dispatch, _, { storage }) => {
    await storage.templates.remove(id);
    dispatch(templateRemoved(id));
    await dispatch(sweepFiles());
  };
