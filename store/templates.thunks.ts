import { explain } from '@/rules/failure';

import type { Thunk } from './store.types';
import { templatesRead, templatesUnreadable } from './templates.slice';

/** Never rejects: a failure becomes the templates' state. */
export const readTemplates =
  (): Thunk =>
  async (dispatch, _, { storage }) => {
    try {
      dispatch(templatesRead(await storage.templates.list()));
    } catch (error) {
      dispatch(templatesUnreadable(explain(error, "Couldn't open your templates")));
    }
  };
