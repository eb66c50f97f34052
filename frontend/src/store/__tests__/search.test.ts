import { createSampleMeeting } from '../../../test/createSampleMeeting';
import { encodeRecord } from '../../services/storage/recordFormat';
import { deleteMeeting } from '../meetings/thunks';
import { endSearch, searchMeetings } from '../search/thunks';
import { requestSummaryInLang } from '../summaries/thunks';
import { correctSegment, saveFinalSegment } from '../transcripts/thunks';
import {
  advanceTime,
  createSegment,
  findKey,
  launchSignedIn,
  launchWithMeeting,
  MEETING_ID,
  type TestStore,
} from './testStore';

const meetingId = MEETING_ID;

function search(store: TestStore, query: string) {
  return store.dispatch(searchMeetings(query, new AbortController().signal));
}

describe('matches', () => {
  test.each([
    ['PACKAGING', { field: 'title', text: 'Packaging supplier call', segmentIndex: null }],
    ['hello', { field: 'original', text: 'Hello team.', segmentIndex: 0 }],
    ['cam on', { field: 'translation', text: 'Cảm ơn mọi người.', segmentIndex: 9 }],
    ['unit price', { field: 'summary', text: 'Unit price', segmentIndex: null }],
    ['buyer', { field: 'summary', text: 'Pay the 30% deposit · Buyer · this week' }],
  ])('the query %j finds its field', async (query, expected) => {
    expect(await search(await launchWithMeeting(), query)).toMatchObject([
      { meetingId, matchCount: 1, matches: [expected] },
    ]);
  });

  test.each(['', '  ', 'absent', 'team. chao'])('the query %j finds nothing', async (query) => {
    expect(await search(await launchWithMeeting(), query)).toEqual([]);
  });

  test('all are counted and the first three returned', async () => {
    const store = await launchWithMeeting({ segmentCount: 250 });

    expect(await search(store, 'hello')).toMatchObject([
      {
        matchCount: 25,
        matches: [{ segmentIndex: 0 }, { segmentIndex: 10 }, { segmentIndex: 20 }],
      },
    ]);
  });

  test('a malformed page does not hide the other pages', async () => {
    const store = await launchWithMeeting({ segmentCount: 110 });
    const { services } = store;
    services.keyValueStore.values.set(findKey(services, 'segments/0'), encodeRecord([null]));

    expect(await search(store, 'hello')).toMatchObject([{ matches: [{ segmentIndex: 100 }] }]);
  });

  test('a line is found after an index hole and a multi-line text', async () => {
    const store = await launchWithMeeting({ segmentCount: 0 });
    await store.dispatch(saveFinalSegment(createSegment(203, { originalText: 'One\ntwo' })));
    await store.dispatch(saveFinalSegment(createSegment(207, { originalText: 'Pallet' })));

    expect(await search(store, 'pallet')).toMatchObject([{ matches: [{ segmentIndex: 207 }] }]);
  });
});

describe('the cache', () => {
  async function launchAndSearch() {
    const store = await launchWithMeeting();
    await search(store, 'absent');
    store.services.keyValueStore.readKeys.length = 0;
    return store;
  }

  test('spares the next keystroke from reading storage', async () => {
    const store = await launchAndSearch();

    await search(store, 'absen');

    expect(store.services.keyValueStore.readKeys).toEqual([]);
  });

  test('a query without a match does not hide the matches of its prefix', async () => {
    const store = await launchWithMeeting();
    await search(store, 'hellos');

    expect(await search(store, 'hello')).toHaveLength(1);
  });

  test('a query without a match is searched again after the text changes', async () => {
    const store = await launchAndSearch();

    await store.dispatch(saveFinalSegment(createSegment(10, { originalText: 'She is absent.' })));

    expect(await search(store, 'absent')).toHaveLength(1);
  });

  test('is freed when the search ends', async () => {
    const store = await launchAndSearch();

    store.dispatch(endSearch());
    await search(store, 'absentee');

    expect(store.services.keyValueStore.readKeys).not.toEqual([]);
  });

  test('follows a correction', async () => {
    const store = await launchAndSearch();

    await store.dispatch(correctSegment({ meetingId, index: 0, originalText: 'Hello Linh.' }));

    expect(await search(store, 'linh')).toHaveLength(1);
  });

  test('follows a new summary language', async () => {
    const store = await launchAndSearch();

    await store.dispatch(requestSummaryInLang({ meetingId, lang: 'zh' }));

    expect(await search(store, '单价')).toHaveLength(1);
  });

  test('follows a deletion', async () => {
    const store = await launchAndSearch();

    await store.dispatch(deleteMeeting(meetingId));

    expect(await search(store, 'hello')).toEqual([]);
  });
});

describe('a long search', () => {
  async function launchSlowStorage() {
    const meetings = Array.from({ length: 20 }, (_, position) =>
      createSampleMeeting({ id: `${position}`, createdAt: new Date(-position).toISOString() }),
    );
    const store = await launchSignedIn({ meetings });
    store.services.keyValueStore.readDelayMs = 20;
    return store;
  }

  test('reports the newest meetings first while it continues', async () => {
    const store = await launchSlowStorage();
    const onProgress = jest.fn();

    void store.dispatch(searchMeetings('hello', new AbortController().signal, onProgress));
    await advanceTime(300);

    expect(onProgress.mock.calls[0][0][0]).toMatchObject({ meetingId: '0' });
  });

  test('stops reading when it is aborted', async () => {
    const store = await launchSlowStorage();
    const { readKeys } = store.services.keyValueStore;
    readKeys.length = 0;
    const controller = new AbortController();
    const result = store
      .dispatch(searchMeetings('hello', controller.signal))
      .catch((error) => error);

    controller.abort();
    await advanceTime(5000);

    expect(await result).toMatchObject({ code: 'cancelled' });
    expect(readKeys.length).toBeLessThan(3);
  });
});
