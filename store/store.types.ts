import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services';
import type { Storage } from '@/storage';

import type { DraftsState } from './drafts.slice';
import type { FaultsState } from './faults.slice';
import type { HallState } from './hall.slice';
import type { ListSourceState } from './listSource.slice';
import type { Persistence } from './persistence';
import type { ReviewState } from './review.slice';
import type { SettingsState } from './settings.slice';
import type { StudioDraftState } from './studioDraft.slice';
import type { TemplatesState } from './templates.slice';

export interface RootState {
  hall: HallState;
  templates: TemplatesState;
  review: ReviewState;
  settings: SettingsState;
  drafts: DraftsState;
  listSource: ListSourceState;
  studioDraft: StudioDraftState;
  faults: FaultsState;
}

export interface ThunkContext {
  /** Fixed for the life of the store, so a late write can never land in the next chat. */
  hallId: string;
  services: Services;
  storage: Storage;
  persistence: Persistence;
}

/** Thunks reject when their work fails, and the caller says so. */
export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
