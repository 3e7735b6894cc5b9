import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import { readTemplates } from '@/store/templates.thunks';

/** The user's templates, read on first use. */
export function useTemplates() {
  const dispatch = useAppDispatch();
  const state = useAppSelector(({ templates }) => templates);
  const isUnread = state.status === 'loading';

  useEffect(() => {
    if (isUnread) void dispatch(readTemplates());
  }, [dispatch, isUnread]);

  return { ...state, retry: () => dispatch(readTemplates()) };
}
