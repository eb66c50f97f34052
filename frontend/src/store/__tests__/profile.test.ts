import { TEST_LOGIN } from '../../../dev/testLogin';
import { MAX_GLOSSARY_ENTRIES } from '../../config/limits';
import { signIn, signOut } from '../auth/thunks';
import { selectGlossary, selectProfile, selectReaderLang } from '../profile/selectors';
import {
  deleteGlossaryEntry,
  saveGlossaryEntry,
  setDefaultLanguages,
  setReaderLang,
  setTextSize,
} from '../profile/thunks';
import { launchSignedIn, launchStore } from './testStore';

const MOQ = { id: 'moq', term: 'MOQ', translations: { zh: '起订量' } };

describe('reader language', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['zh-Hans-CN', 'zh'],
    ['vi-VN', 'vi'],
    ['de-DE', 'en'],
    ['und', 'en'],
  ])('starts from the locale %s as %s', async (locale, expected) => {
    const dateTimeFormat = { resolvedOptions: () => ({ locale }) } as Intl.DateTimeFormat;
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(dateTimeFormat);

    expect(selectReaderLang((await launchStore()).getState())).toBe(expected);
  });

  test('is remembered while signed out', async () => {
    const store = await launchStore();

    await store.dispatch(setReaderLang('zh'));

    expect(selectReaderLang((await launchStore(store.services)).getState())).toBe('zh');
  });

  test('a choice on Sign-in replaces the setting of the account', async () => {
    const store = await launchSignedIn({ profile: { readerLang: 'vi' } });
    await store.dispatch(signOut());
    await store.dispatch(setReaderLang('zh'));

    await store.dispatch(signIn(TEST_LOGIN));

    expect(selectReaderLang((await launchStore(store.services)).getState())).toBe('zh');
  });

  test('does not change at sign-out', async () => {
    const store = await launchSignedIn({ profile: { readerLang: 'vi' } });

    await store.dispatch(signOut());

    expect(selectReaderLang(store.getState())).toBe('vi');
  });
});

test('concurrent preference changes are all stored', async () => {
  const store = await launchSignedIn();

  await Promise.all([
    store.dispatch(setTextSize('large')),
    store.dispatch(setDefaultLanguages({ sourceLang: 'zh', targetLang: 'en' })),
  ]);

  expect(selectProfile((await launchStore(store.services)).getState())).toMatchObject({
    textSize: 'large',
    defaultSource: 'zh',
    defaultTarget: 'en',
  });
});

test('equal default languages are rejected', async () => {
  const store = await launchSignedIn();

  await expect(
    store.dispatch(setDefaultLanguages({ sourceLang: 'zh', targetLang: 'zh' })),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});

describe('glossary', () => {
  const fullGlossary = Array.from({ length: MAX_GLOSSARY_ENTRIES }, (_, index) => ({
    id: `id-${index}`,
    term: `Term ${index}`,
    translations: {},
  }));

  test('a new entry is stored', async () => {
    const store = await launchSignedIn();

    await store.dispatch(saveGlossaryEntry({ term: ' MOQ ', translations: MOQ.translations }));

    expect(selectGlossary((await launchStore(store.services)).getState())).toEqual([
      { ...MOQ, id: expect.any(String) },
    ]);
  });

  test('an entry of a full glossary is edited in place', async () => {
    const store = await launchSignedIn({ profile: { glossary: fullGlossary } });

    await store.dispatch(saveGlossaryEntry({ ...MOQ, id: 'id-1' }));

    expect(selectGlossary(store.getState())[1]?.term).toBe('MOQ');
  });

  test('an entry beyond the limit is rejected', async () => {
    const store = await launchSignedIn({ profile: { glossary: fullGlossary } });

    await expect(store.dispatch(saveGlossaryEntry(MOQ))).rejects.toMatchObject({
      code: 'glossary_full',
    });
  });

  test('a term that differs only in case and width is a duplicate', async () => {
    const store = await launchSignedIn({ profile: { glossary: [MOQ] } });

    await expect(
      store.dispatch(saveGlossaryEntry({ term: 'ｍｏｑ', translations: {} })),
    ).rejects.toMatchObject({ code: 'glossary_duplicate' });
  });

  test('an entry is deleted', async () => {
    const store = await launchSignedIn({ profile: { glossary: [MOQ] } });

    await store.dispatch(deleteGlossaryEntry(MOQ.id));

    expect(selectGlossary((await launchStore(store.services)).getState())).toEqual([]);
  });

  test('a failed write restores the previous entries', async () => {
    const store = await launchSignedIn();
    store.services.keyValueStore.isFull = true;

    await expect(store.dispatch(saveGlossaryEntry(MOQ))).rejects.toThrow();

    expect(selectGlossary(store.getState())).toEqual([]);
  });
});
