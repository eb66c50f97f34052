import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppErrorCode } from '../../services/api/errors';
import type { Lang } from '../../types/language';
import { signedOut } from '../auth/slice';
import { meetingDeleted } from '../meetings/slice';

export type TranslationRequest = { kind: 'pending' } | { kind: 'failed'; code: AppErrorCode };

/** The progress of a meeting's requests. The summaries themselves are part of its transcript. */
export interface SummaryProgress {
  /** Why the last generation failed. */
  errorCode?: AppErrorCode;
  translations: Partial<Record<Lang, TranslationRequest>>;
}

export type SummariesState = Record<string, SummaryProgress>;

const initialState: SummariesState = {};

const summariesSlice = createSlice({
  name: 'summaries',
  initialState,
  reducers: {
    generationFailed(state, { payload }: PayloadAction<{ meetingId: string; code: AppErrorCode }>) {
      const progress = (state[payload.meetingId] ??= { translations: {} });
      progress.errorCode = payload.code;
    },
    translationRequestChanged(
      state,
      {
        payload,
      }: PayloadAction<{ meetingId: string; lang: Lang; request: TranslationRequest | undefined }>,
    ) {
      const progress = (state[payload.meetingId] ??= { translations: {} });
      progress.translations[payload.lang] = payload.request;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(meetingDeleted, (state, { payload }) => {
        delete state[payload.meetingId];
      })
      .addCase(signedOut, () => initialState);
  },
});

export const { generationFailed, translationRequestChanged } = summariesSlice.actions;
export const summariesReducer = summariesSlice.reducer;
