import { useState } from 'react';

import { findMatchRanges } from '../services/search/matching';
import { selectReaderLang } from '../store/profile/selectors';
import { selectSummaryRecord } from '../store/summaries/selectors';
import { requestSummaryInLang } from '../store/summaries/thunks';
import { LANGS, type Lang } from '../types/language';
import type { Meeting } from '../types/meeting';
import type { Summary } from '../types/summary';
import { formatActionItem } from '../utils/text';
import { useAppDispatch, useAppSelector } from './useAppStore';

export interface SummaryLangChoice {
  /** The reader's language, then the meeting's. Empty until there is a summary to translate. */
  langs: Lang[];
  lang: Lang;
  /** Also has the summary translated, if it is not stored in that language. */
  selectLang: (lang: Lang) => void;
}

/**
 * The language of the summary on screen. Until one is chosen it is a stored one, so that opening a
 * meeting sends no text anywhere: the first that matches `initialQuery`, or else the first.
 */
export function useSummaryLang(meeting: Meeting, initialQuery = ''): SummaryLangChoice {
  const { id: meetingId, sourceLang, targetLang } = meeting;
  const dispatch = useAppDispatch();
  const readerLang = useAppSelector(selectReaderLang);
  const record = useAppSelector((state) => selectSummaryRecord(state, meetingId));
  const [chosenLang, setChosenLang] = useState<Lang | null>(null);

  const langs = [...new Set([readerLang, sourceLang, targetLang, ...LANGS])];
  const summaries = langs.flatMap((lang) => record?.byLang[lang] ?? []);
  const defaultSummary =
    summaries.find((summary) => matchesQuery(summary, initialQuery)) ?? summaries[0];

  return {
    langs: defaultSummary ? langs : [],
    lang: chosenLang ?? defaultSummary?.lang ?? readerLang,
    selectLang: (lang) => {
      setChosenLang(lang);
      void dispatch(requestSummaryInLang({ meetingId, lang }));
    },
  };
}

function matchesQuery({ topics, actionItems = [] }: Summary, query: string): boolean {
  const texts = [
    ...topics.flatMap(({ title, points }) => [title, ...points]),
    ...actionItems.map(formatActionItem),
  ];
  return texts.some((text) => findMatchRanges(text, query).length > 0);
}
