import type { Lang } from '../../types/language';
import { selectSummaryRecord, selectSummaryView } from '../summaries/selectors';
import {
  regenerateSummary,
  requestSummaryInLang,
  retrySummary,
  toggleActionItem,
} from '../summaries/thunks';
import { selectSegments } from '../transcripts/selectors';
import { correctSegment, openTranscript } from '../transcripts/thunks';
import {
  advanceTime,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  type TestStore,
} from './testStore';

const ROUTE = 'POST /summary/translation';
const meetingId = MEETING_ID;

/** A meeting with an English summary. */
async function launchOpen() {
  const store = await launchWithMeeting();
  await store.dispatch(openTranscript(meetingId));
  return store;
}

async function requestLang(store: TestStore, lang: Lang) {
  void store.dispatch(requestSummaryInLang({ meetingId, lang }));
  await advanceTime(1000);
}

function getView(store: TestStore, lang: Lang) {
  return selectSummaryView(store.getState(), meetingId, lang);
}

function getCompletedTexts(store: TestStore, lang: Lang) {
  const record = selectSummaryRecord(store.getState(), meetingId);
  return record?.byLang[lang]?.actionItems
    ?.filter(({ id }) => record.completedActionIds?.includes(id))
    .map(({ text }) => text);
}

describe('another language', () => {
  test('is not made until it is requested', async () => {
    expect(getView(await launchOpen(), 'zh').kind).toBe('notRequested');
  });

  test('keeps the segment references of the original', async () => {
    const store = await launchOpen();

    await requestLang(store, 'zh');

    expect(getView(store, 'zh')).toMatchObject({
      summary: { lang: 'zh', topics: [{ title: '单价', segmentIndex: 1 }, { segmentIndex: 3 }] },
    });
  });

  test('is requested only once', async () => {
    const store = await launchOpen();

    await requestLang(store, 'zh');
    await requestLang(await launchStore(store.services), 'zh');

    expect(store.services.transport.getRequests(ROUTE)).toHaveLength(1);
  });

  test('two languages that are requested together are both kept', async () => {
    const store = await launchOpen();

    void store.dispatch(requestSummaryInLang({ meetingId, lang: 'vi' }));
    await requestLang(store, 'zh');

    expect([getView(store, 'vi').kind, getView(store, 'zh').kind]).toEqual(['ready', 'ready']);
  });

  test('waits offline, while the original stays readable', async () => {
    const store = await launchOpen();
    store.services.network.setOnline(false);

    await requestLang(store, 'zh');

    expect([getView(store, 'zh').kind, getView(store, 'en').kind]).toEqual([
      'waitingForConnection',
      'ready',
    ]);
  });

  test('a failure is shown for that language', async () => {
    const store = await launchOpen();
    store.services.transport.refuseRoute(ROUTE);

    await requestLang(store, 'zh');

    expect(getView(store, 'zh')).toEqual({ kind: 'failed', code: 'processor_unavailable' });
  });

  test('Retry repeats a failed translation', async () => {
    const store = await launchOpen();
    store.services.transport.refuseRoute(ROUTE);
    await requestLang(store, 'zh');
    store.services.transport.restoreRoute(ROUTE);

    await store.dispatch(retrySummary(meetingId));

    expect(getView(store, 'zh').kind).toBe('ready');
  });

  test('shows the same action items as ticked', async () => {
    const store = await launchOpen();
    await store.dispatch(toggleActionItem({ meetingId, actionId: 'action-1' }));

    await requestLang(store, 'zh');

    expect(getCompletedTexts(store, 'zh')).toEqual(['发送快递单号']);
  });
});

test('ticking an action item twice clears it', async () => {
  const store = await launchOpen();

  await store.dispatch(toggleActionItem({ meetingId, actionId: 'action-0' }));
  await store.dispatch(toggleActionItem({ meetingId, actionId: 'action-0' }));

  expect(getCompletedTexts(store, 'en')).toEqual([]);
});

describe('regeneration after a correction', () => {
  async function launchCorrected() {
    const store = await launchOpen();
    await requestLang(store, 'zh');
    await store.dispatch(correctSegment({ meetingId, index: 0, originalText: 'Hello Linh.' }));
    return store;
  }

  test('translates the corrected line again', async () => {
    const store = await launchCorrected();

    await store.dispatch(regenerateSummary(meetingId));

    expect(selectSegments(store.getState(), meetingId)[0]?.translatedText).toBe('(vi) Hello Linh.');
  });

  test('replaces the summary in every language', async () => {
    const store = await launchCorrected();

    await store.dispatch(regenerateSummary(meetingId));

    expect(selectSummaryRecord(store.getState(), meetingId)).toMatchObject({ isOutdated: false });
    expect(getView(store, 'zh').kind).toBe('notRequested');
  });

  test('keeps action items ticked', async () => {
    const store = await launchCorrected();
    await store.dispatch(toggleActionItem({ meetingId, actionId: 'action-1' }));

    await store.dispatch(regenerateSummary(meetingId));

    expect(getCompletedTexts(store, 'en')).toEqual(['Send the tracking number']);
  });

  test('a translation of the replaced summary is made again', async () => {
    const store = await launchCorrected();
    store.services.transport.delayRoute(ROUTE, 5000);
    await requestLang(store, 'vi');

    await store.dispatch(regenerateSummary(meetingId));
    await advanceTime(10_000);

    const { en, vi } = selectSummaryRecord(store.getState(), meetingId)!.byLang;
    expect(vi?.actionItems?.[0]?.id).toBe(en!.actionItems![0]!.id);
  });

  test('a failure rejects and shows the old summary again', async () => {
    const store = await launchCorrected();
    store.services.transport.refuseRoute('POST /summary', 429, 'summary_limit');

    await expect(store.dispatch(regenerateSummary(meetingId))).rejects.toMatchObject({
      code: 'summary_limit',
    });
    expect(getView(store, 'zh').kind).toBe('ready');
  });

  test('is refused offline', async () => {
    const store = await launchCorrected();
    store.services.network.setOnline(false);

    await expect(store.dispatch(regenerateSummary(meetingId))).rejects.toMatchObject({
      code: 'no_connection',
    });
  });
});
