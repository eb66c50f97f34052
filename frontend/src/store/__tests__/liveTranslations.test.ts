import { createSampleMeeting } from '../../../test/createSampleMeeting';
import type { Segment } from '../../types/meeting';
import type { UserProfile } from '../../types/profile';
import { setReaderLang } from '../profile/thunks';
import { selectSegments } from '../transcripts/selectors';
import { openTranscript, saveFinalSegment, setFaceToFaceOpen } from '../transcripts/thunks';
import {
  advanceTime,
  createSegment,
  launchSignedIn,
  launchWithMeeting,
  MEETING_ID,
  type TestStore,
} from './testStore';

/** An unfinished en→vi meeting without segments. */
function launchMeeting(profile: Partial<UserProfile> = {}) {
  const meetings = [createSampleMeeting({ status: 'paused', segmentCount: 0 })];
  return launchSignedIn({ profile, meetings });
}

async function addFinal(store: TestStore, index: number, fields: Partial<Segment> = {}) {
  await store.dispatch(saveFinalSegment(createSegment(index, fields)));
  await advanceTime();
}

function getSegment(store: TestStore, position = 0) {
  return selectSegments(store.getState(), MEETING_ID)[position];
}

function getRequests(store: TestStore) {
  return store.services.transport.getRequests('POST /translate');
}

test('a complete line causes no request', async () => {
  const store = await launchMeeting();

  await addFinal(store, 0);

  expect(getRequests(store)).toEqual([]);
});

test('a rejected utterance causes no request', async () => {
  const store = await launchMeeting({ readerLang: 'zh' });

  await addFinal(store, 0, { originalText: '', translatedText: '' });

  expect(getRequests(store)).toEqual([]);
});

test('a failed translation is filled in', async () => {
  const store = await launchMeeting();

  await addFinal(store, 0, { translatedText: '' });

  expect(getSegment(store)?.translatedText).toBe('(vi) Line 0');
});

test('the request carries the preceding line and the glossary', async () => {
  const store = await launchMeeting({ glossary: [{ id: '1', term: 'MOQ', translations: {} }] });

  await addFinal(store, 0);
  await addFinal(store, 1, { translatedText: '' });

  expect(getRequests(store)[0]?.body).toEqual({
    items: [{ text: 'Line 1', targetLang: 'vi', context: 'Line 0' }],
    glossary: [{ term: 'MOQ', translations: {} }],
  });
});

test('a line in neither column of the reader gets an extra translation', async () => {
  const store = await launchMeeting({ readerLang: 'zh' });

  await addFinal(store, 0);

  expect(getSegment(store)?.extraTranslations).toEqual({ zh: '(zh) Line 0' });
});

test('a new reader language is applied to earlier lines, newest first', async () => {
  const store = await launchWithMeeting({ status: 'paused', segmentCount: 25 });

  await store.dispatch(setReaderLang('zh'));
  await advanceTime();

  expect(getRequests(store).map(({ body }) => body)).toMatchObject([
    { items: { length: 20 } },
    { items: { length: 5, 0: { text: 'Hello team.', context: '' } } },
  ]);
});

test('the face-to-face view adds the missing language of the pair', async () => {
  const store = await launchMeeting({ readerLang: 'vi' });
  await addFinal(store, 0, { spokenLang: 'zh' });

  store.dispatch(setFaceToFaceOpen(true));
  await advanceTime();

  expect(getSegment(store)?.extraTranslations).toEqual({ en: '(en) Line 0' });
});

test('a line that was missed offline is translated when the connection returns', async () => {
  const store = await launchMeeting();
  store.services.network.setOnline(false);
  await addFinal(store, 0, { translatedText: '' });

  store.services.network.setOnline(true);
  await advanceTime();

  expect(getSegment(store)?.translatedText).toBe('(vi) Line 0');
});

test('a refused request is repeated with the next final', async () => {
  const store = await launchMeeting();
  store.services.transport.refuseRoute('POST /translate');
  await addFinal(store, 0, { translatedText: '' });
  store.services.transport.restoreRoute('POST /translate');

  await addFinal(store, 1);

  expect(getSegment(store)?.translatedText).toBe('(vi) Line 0');
});

test('a line that keeps failing is retried with exponential backoff', async () => {
  const store = await launchMeeting();
  const text = { en: 'Line 0', vi: '', zh: '' };
  store.services.transport.script = [{ speaker: 'source', text }];

  await addFinal(store, 0, { translatedText: '' });
  for (let index = 1; index < 32; index += 1) await addFinal(store, index);

  expect(getRequests(store)).toHaveLength(6);
});

test('no text is sent when a finished meeting is opened', async () => {
  const store = await launchSignedIn({
    profile: { readerLang: 'zh' },
    meetings: [createSampleMeeting()],
  });

  await store.dispatch(openTranscript(MEETING_ID));
  await advanceTime();

  expect(store.services.transport.requests).toEqual([]);
});
