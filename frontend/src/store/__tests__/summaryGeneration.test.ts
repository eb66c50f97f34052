import { TEST_LOGIN } from '../../../dev/testLogin';
import { createSampleMeeting } from '../../../test/createSampleMeeting';
import { ApiClient } from '../../services/api/ApiClient';
import type { Segment } from '../../types/meeting';
import type { UserProfile } from '../../types/profile';
import { initializeApp } from '../app/thunks';
import { signIn, signOut } from '../auth/thunks';
import { createAppStore } from '../createAppStore';
import { completeMeeting } from '../meetings/completion';
import { selectMeetingById } from '../meetings/selectors';
import { deleteMeeting } from '../meetings/thunks';
import { selectSummaryRecord, selectSummaryView } from '../summaries/selectors';
import { regenerateSummary, retrySummary } from '../summaries/thunks';
import { selectHasUntranslatedLines, selectSegments } from '../transcripts/selectors';
import { correctSegment, openTranscript } from '../transcripts/thunks';
import {
  advanceTime,
  createSegment,
  findKeys,
  getStatus,
  killAfterWrites,
  launchSignedIn,
  launchStore,
  MEETING_ID,
  seedMeeting,
  type TestStore,
} from './testStore';

const ROUTE = 'POST /summary';
const meetingId = MEETING_ID;

async function launchEnded(segments?: Segment[], profile: Partial<UserProfile> = {}) {
  const sample = createSampleMeeting({ status: 'ended' });
  const meetings = [{ ...sample, segments: segments ?? sample.segments }];
  const store = await launchSignedIn({ profile, meetings });
  await store.dispatch(openTranscript(meetingId));
  return store;
}

async function complete(store: TestStore, durationMs = 1000) {
  await store.dispatch(completeMeeting(meetingId));
  await advanceTime(durationMs);
}

function getView(store: TestStore) {
  return selectSummaryView(store.getState(), meetingId, 'en');
}

function getRequests(store: TestStore) {
  return store.services.transport.getRequests(ROUTE);
}

describe('success', () => {
  test('is generating while the request runs', async () => {
    const store = await launchEnded();
    store.services.transport.delayRoute(ROUTE, 5000);

    await complete(store);

    expect([getStatus(store), getView(store).kind]).toEqual(['summarizing', 'generating']);
  });

  test('stores the status and the topic titles in the index', async () => {
    const store = await launchEnded();

    await complete(store);

    const restarted = await launchStore(store.services);
    expect(selectMeetingById(restarted.getState(), meetingId)).toMatchObject({
      status: 'summarized',
      topicTitles: ['Unit price', 'Samples'],
    });
  });

  test('sends the transcribed lines, the reader language and the glossary', async () => {
    const rejected = createSegment(0, { originalText: '', translatedText: '' });
    const glossary = [{ id: '1', term: 'MOQ', translations: {} }];
    const store = await launchEnded([rejected, createSegment(1)], { readerLang: 'vi', glossary });

    await complete(store);

    expect(getRequests(store)[0]?.body).toEqual({
      summaryLang: 'vi',
      segments: [{ index: 1, originalText: 'Line 1' }],
      glossary: [{ term: 'MOQ', translations: {} }],
    });
  });

  test('completing twice sends one request', async () => {
    const store = await launchEnded();

    await Promise.all([complete(store), store.dispatch(completeMeeting(meetingId))]);
    await complete(store);

    expect(getRequests(store)).toHaveLength(1);
  });

  test('a meeting without segments has nothing to summarise', async () => {
    const store = await launchEnded([]);

    await complete(store);

    expect([getStatus(store), getView(store).kind]).toEqual(['ended', 'nothingToSummarise']);
  });

  test('a correction during the request marks the result as outdated', async () => {
    const store = await launchEnded();
    store.services.transport.delayRoute(ROUTE, 5000);
    await complete(store);

    await store.dispatch(correctSegment({ meetingId, index: 0, originalText: 'Hello Linh.' }));
    await advanceTime(5000);

    expect(selectSummaryRecord(store.getState(), meetingId)?.isOutdated).toBe(true);
  });
});

test.each([4800, 4850, 4900, 4950, 5000, 5050, 5100])(
  'a correction after %d ms, as the summary arrives on slow storage, marks it as outdated',
  async (delayMs) => {
    const store = await launchEnded();
    store.services.transport.delayRoute(ROUTE, 5000);
    await complete(store, delayMs);
    store.services.keyValueStore.readDelayMs = 100;

    void store.dispatch(correctSegment({ meetingId, index: 0, originalText: 'Corrected' }));
    await advanceTime(5000);

    expect(selectSummaryRecord(store.getState(), meetingId)?.isOutdated).toBe(true);
  },
);

describe('signing out during the request', () => {
  async function signOutDuringRequest() {
    const store = await launchEnded();
    store.services.transport.delayRoute(ROUTE, 5000);
    await complete(store);
    await store.dispatch(signOut());
    await advanceTime(10_000);
    return store;
  }

  test('stores no summary', async () => {
    const store = await signOutDuringRequest();

    expect(findKeys(store.services, `${meetingId}/summary`)).toEqual([]);
  });

  test('starts the summary again at the next sign-in', async () => {
    const store = await signOutDuringRequest();

    await store.dispatch(signIn(TEST_LOGIN));
    await advanceTime(10_000);

    expect(getStatus(store)).toBe('summarized');
  });
});

describe('missing translations', () => {
  const untranslated = Array.from({ length: 130 }, (_, index) =>
    createSegment(index, { translatedText: '' }),
  );

  test('are filled in, with those for the reader', async () => {
    const store = await launchEnded(untranslated, { readerLang: 'zh' });

    await complete(store);

    expect(selectSegments(store.getState(), meetingId)).toMatchObject(
      untranslated.map(({ originalText }) => ({
        translatedText: `(vi) ${originalText}`,
        extraTranslations: { zh: `(zh) ${originalText}` },
      })),
    );
  });

  test('do not block the summary if they fail', async () => {
    const store = await launchEnded(untranslated);
    store.services.transport.refuseRoute('POST /translate');

    await complete(store);

    expect(getStatus(store)).toBe('summarized');
  });

  test('are filled in by a later update of the summary', async () => {
    const store = await launchEnded(untranslated);
    store.services.transport.refuseRoute('POST /translate');
    await complete(store);
    expect(selectHasUntranslatedLines(store.getState(), meetingId)).toBe(true);
    store.services.transport.restoreRoute('POST /translate');

    await store.dispatch(regenerateSummary(meetingId));

    expect(selectHasUntranslatedLines(store.getState(), meetingId)).toBe(false);
  });

  test('are filled in without replacing a current summary', async () => {
    const store = await launchEnded(untranslated);
    store.services.transport.refuseRoute('POST /translate');
    await complete(store);
    store.services.transport.restoreRoute('POST /translate');

    await store.dispatch(regenerateSummary(meetingId));

    expect([getStatus(store), getRequests(store).length]).toEqual(['summarized', 1]);
  });

  test('reject an update that could only have filled them in', async () => {
    const store = await launchEnded(untranslated);
    store.services.transport.refuseRoute('POST /translate', 429, 'translate_limit');
    await complete(store);

    await expect(store.dispatch(regenerateSummary(meetingId))).rejects.toMatchObject({
      code: 'translate_limit',
    });
  });

  test('are not requested further once a whole batch is empty', async () => {
    const store = await launchEnded(untranslated);
    const translateItems = jest.spyOn(ApiClient.prototype, 'translateItems').mockResolvedValue([]);

    await complete(store);
    const requestCount = translateItems.mock.calls.length;
    translateItems.mockRestore();

    expect([getStatus(store), requestCount]).toEqual(['summarized', 3]);
  });

  test('are not applied to a line that was corrected during the request', async () => {
    const store = await launchEnded(untranslated.slice(0, 1));
    store.services.transport.delayRoute('POST /translate', 5000);
    await complete(store);

    await store.dispatch(correctSegment({ meetingId, index: 0, originalText: 'Corrected' }));
    await advanceTime(5000);

    expect(selectSegments(store.getState(), meetingId)[0]?.translatedText).toBe('');
  });
});

describe('failure', () => {
  test('follows two attempts', async () => {
    const store = await launchEnded();
    store.services.transport.refuseRoute(ROUTE);

    await complete(store, 60_000);

    expect(getRequests(store)).toHaveLength(2);
    expect(getView(store)).toEqual({ kind: 'failed', code: 'processor_unavailable' });
  });

  test('is avoided by a successful second attempt', async () => {
    const store = await launchEnded();
    store.services.transport.refuseRoute(ROUTE);
    await complete(store, 0);

    store.services.transport.restoreRoute(ROUTE);
    await advanceTime(1000);

    expect(getStatus(store)).toBe('summarized');
  });

  test('a daily limit gets no second attempt', async () => {
    const store = await launchEnded();
    store.services.transport.refuseRoute(ROUTE, 429, 'summary_limit');

    await complete(store, 60_000);

    expect(getRequests(store)).toHaveLength(1);
  });

  test('an unreachable server uses up the attempts', async () => {
    const store = await launchEnded();
    store.services.transport.setReachable(false);

    await complete(store);

    expect(getStatus(store)).toBe('summaryFailed');
  });

  test('a full disk is shown as the cause', async () => {
    const store = await launchEnded();
    store.services.keyValueStore.isFull = true;

    await complete(store);

    expect(getView(store)).toEqual({ kind: 'failed', code: 'storage_failed' });
  });

  test('Retry succeeds after a restart', async () => {
    const store = await launchStore(await seedMeeting({ status: 'summaryFailed' }));

    await store.dispatch(retrySummary(meetingId));

    expect(getStatus(store)).toBe('summarized');
  });
});

describe('offline', () => {
  test('the summary waits for a connection', async () => {
    const store = await launchEnded();
    store.services.network.setOnline(false);

    await complete(store, 600_000);

    expect(getView(store).kind).toBe('waitingForConnection');
  });

  test('repeated outages use up no attempt', async () => {
    const store = await launchEnded();
    const { network, transport } = store.services;
    network.setOnline(false);
    await complete(store);

    for (let outage = 0; outage < 3; outage += 1) {
      network.setOnline(true);
      transport.setReachable(false);
      await advanceTime(100);
      network.setOnline(false);
      await advanceTime(1000);
    }
    network.setOnline(true);
    await advanceTime();

    expect(getStatus(store)).toBe('summarized');
  });
});

describe('deleting the meeting', () => {
  test('cancels a queued summary', async () => {
    const store = await launchEnded();
    store.services.network.setOnline(false);
    await complete(store);

    await store.dispatch(deleteMeeting(meetingId));
    store.services.network.setOnline(true);
    await advanceTime(1000);

    expect(getRequests(store)).toEqual([]);
  });

  test('discards a running summary', async () => {
    const store = await launchEnded();
    store.services.transport.delayRoute(ROUTE, 5000);
    await complete(store);

    await store.dispatch(deleteMeeting(meetingId));
    await advanceTime(10_000);

    expect(findKeys(store.services, meetingId)).toEqual([]);
  });
});

describe('a kill', () => {
  async function launchAfterKill(status: 'ended' | 'summarizing', writeCount: number) {
    const services = await seedMeeting({ status, hasPendingAudio: status === 'ended' });
    services.billing.state = 'failing';
    void createAppStore(killAfterWrites(services, writeCount)).dispatch(initializeApp());
    await advanceTime(1000);
    const store = await launchStore(services);
    await advanceTime(1000);
    return store;
  }

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'after write %d of an ended meeting still leads to a summary',
    async (writeCount) => {
      const store = await launchAfterKill('ended', writeCount);
      await store.dispatch(openTranscript(meetingId));

      expect(getView(store).kind).toBe('ready');
    },
  );

  test('between the summary and its status causes no second request', async () => {
    const store = await launchAfterKill('summarizing', 1);

    expect([getStatus(store), getRequests(store).length]).toEqual(['summarized', 1]);
  });
});
