import { MAX_GLOSSARY_ENTRIES } from '../../config/limits';
import { AppError } from '../../services/api/errors';
import type { Lang, LanguagePair } from '../../types/language';
import type { GlossaryEntry, TextSize } from '../../types/profile';
import { glossaryEntrySchema } from '../../utils/validation';
import { ignoreReportedError } from '../ignoreReportedError';
import { parseInput } from '../parseInput';
import type { AppThunk } from '../types';
import { updateProfile } from './persistence';
import { selectGlossary, selectProfile } from './selectors';
import { deviceLangChosen, profileChanged } from './slice';

// A preference applies even if it cannot be stored; the storage notice reports that failure.

export function setReaderLang(readerLang: Lang): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    if (!selectProfile(getState())) dispatch(deviceLangChosen(readerLang));
    await Promise.all([
      dispatch(updateProfile({ readerLang })),
      repositories.accounts.saveDeviceLang(readerLang),
    ]).catch(ignoreReportedError);
  };
}

export function setTextSize(textSize: TextSize): AppThunk<Promise<void>> {
  return (dispatch) => dispatch(updateProfile({ textSize })).catch(ignoreReportedError);
}

export function setDefaultLanguages(pair: LanguagePair): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { sourceLang: defaultSource, targetLang: defaultTarget } = pair;
    if (defaultSource === defaultTarget) {
      throw new AppError('invalid_request', `sourceLang and targetLang are both ${defaultSource}`);
    }
    await dispatch(updateProfile({ defaultSource, defaultTarget })).catch(ignoreReportedError);
  };
}

/** Restores the previous glossary if the write fails, so that the user can submit again. */
function saveGlossary(glossary: GlossaryEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const previousGlossary = selectGlossary(getState());
    try {
      await dispatch(updateProfile({ glossary }));
    } catch (error) {
      if (selectGlossary(getState()) === glossary) {
        dispatch(profileChanged({ glossary: previousGlossary }));
      }
      throw error;
    }
  };
}

function toComparableTerm(term: string): string {
  return term.normalize('NFKC').toLowerCase();
}

/** Replaces the entry with `id`, or adds one. */
export function saveGlossaryEntry(
  input: Omit<GlossaryEntry, 'id'> & { id?: string },
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const id = input.id ?? services.device.createUuid();
    const entry = { id, ...parseInput(glossaryEntrySchema, input) };
    const glossary = selectGlossary(getState());
    const otherEntries = glossary.filter((other) => other.id !== id);

    const term = toComparableTerm(entry.term);
    if (otherEntries.some((other) => toComparableTerm(other.term) === term)) {
      throw new AppError('glossary_duplicate', 'Another glossary entry has the same term');
    }
    if (otherEntries.length >= MAX_GLOSSARY_ENTRIES) {
      throw new AppError('glossary_full', `The glossary has ${MAX_GLOSSARY_ENTRIES} entries`);
    }
    const isNew = otherEntries.length === glossary.length;
    await dispatch(
      saveGlossary(
        isNew ? [...glossary, entry] : glossary.map((other) => (other.id === id ? entry : other)),
      ),
    );
  };
}

export function deleteGlossaryEntry(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(saveGlossary(selectGlossary(getState()).filter((entry) => entry.id !== id)));
}
