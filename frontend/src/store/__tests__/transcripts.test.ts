import { selectSummaryRecord } from '../summaries/selectors';
import { selectSegments, selectTranscriptStatus } from '../transcripts/selectors';
import {
  closeTranscript,
  correctSegment,
  loadLastPosition,
  openTranscript,
  saveFinalSegment,
  toggleBookmark,
} from '../transcripts/thunks';
import {
  advanceTime,
  createSegment,
  getStatus,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  type TestStore,
} from './testStore';

const meetingId = MEETING_ID;

function getSegments(store: TestStore) {
  return selectSegments(store.getState(), meetingId);
}

async function launchOpen(segmentCount: number) {
  const store = await launchWithMeeting({ segmentCount });
  await store.dispatch(openTranscript(meetingId));
  return store;
}

async function reloadSegments({ services }: TestStore) {
  const store = await launchStore(services);
  await store.dispatch(openTranscript(meetingId));
  return getSegments(store);
}

describe('opening', () => {
  test('loads the segments of more than ten pages in order', async () => {
    const store = await launchOpen(1150);

    expect(getSegments(store).map(({ index }) => index)).toEqual([...Array(1150).keys()]);
  });

  test('keeps the segments until the last user closes the transcript', async () => {
    const store = await launchOpen(3);
    await store.dispatch(openTranscript(meetingId));

    store.dispatch(closeTranscript(meetingId));

    expect(getSegments(store)).toHaveLength(3);
  });

  test('closing during the load retains nothing', async () => {
    const store = await launchWithMeeting();

    const opening = store.dispatch(openTranscript(meetingId));
    store.dispatch(closeTranscript(meetingId));
    await opening;

    expect(store.getState().transcripts.byMeetingId).toEqual({});
  });

  test('includes a final that is saved during the load', async () => {
    const store = await launchWithMeeting({ segmentCount: 2 });

    await Promise.all([
      store.dispatch(openTranscript(meetingId)),
      store.dispatch(saveFinalSegment(createSegment(2))),
    ]);

    expect(getSegments(store).map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  test('succeeds again after a failed read', async () => {
    const store = await launchWithMeeting();
    jest.spyOn(store.services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
    await store.dispatch(openTranscript(meetingId));

    await store.dispatch(openTranscript(meetingId));

    expect(selectTranscriptStatus(store.getState(), meetingId)).toBe('loaded');
  });
});

describe('saving a final', () => {
  test('keeps the identity of the other segments', async () => {
    const store = await launchOpen(1);
    const [first] = getSegments(store);

    await store.dispatch(saveFinalSegment(createSegment(1)));

    expect(getSegments(store)[0]).toBe(first);
  });

  test('writes only its own page', async () => {
    const store = await launchOpen(250);
    const multiSet = jest.spyOn(store.services.keyValueStore, 'multiSet');

    await store.dispatch(saveFinalSegment(createSegment(250)));

    expect(multiSet.mock.calls).toEqual([[[[expect.stringMatching(/\/2$/), expect.any(String)]]]]);
  });

  test('never replaces a final with the same index', async () => {
    const store = await launchOpen(0);

    await store.dispatch(saveFinalSegment(createSegment(0)));
    await store.dispatch(saveFinalSegment(createSegment(0, { originalText: 'Other' })));

    expect(await reloadSegments(store)).toEqual([createSegment(0)]);
  });

  test('can be repeated after a failed write', async () => {
    const store = await launchOpen(0);
    store.services.keyValueStore.isFull = true;
    await expect(store.dispatch(saveFinalSegment(createSegment(0)))).rejects.toThrow();
    store.services.keyValueStore.isFull = false;

    await store.dispatch(saveFinalSegment(createSegment(0)));

    expect(getSegments(store)).toEqual([createSegment(0)]);
  });

  test('the last final is found across a hole in the indexes', async () => {
    const store = await launchOpen(5);

    await store.dispatch(saveFinalSegment(createSegment(1005)));

    const { index, endMs } = createSegment(1005);
    expect(await store.dispatch(loadLastPosition(meetingId))).toEqual({ index, endMs });
  });
});

describe('bookmarks', () => {
  test('a bookmark and a final that are saved together are both stored', async () => {
    const store = await launchOpen(1);

    await Promise.all([
      store.dispatch(toggleBookmark({ meetingId, index: 0 })),
      store.dispatch(saveFinalSegment(createSegment(1))),
    ]);

    expect(await reloadSegments(store)).toMatchObject([{ isBookmarked: true }, { index: 1 }]);
  });

  test('a double tap removes the bookmark again', async () => {
    const store = await launchOpen(1);
    const toggle = () => store.dispatch(toggleBookmark({ meetingId, index: 0 }));

    await Promise.all([toggle(), toggle()]);

    expect(getSegments(store)[0]?.isBookmarked).toBe(false);
  });
});

describe('corrections', () => {
  const correction = { meetingId, index: 0, originalText: ' Hello  Linh. ' };

  test('replace the text and remove its translations', async () => {
    const store = await launchOpen(0);
    const segment = createSegment(0, { extraTranslations: { zh: '第零行' }, isBookmarked: true });
    await store.dispatch(saveFinalSegment(segment));

    await store.dispatch(correctSegment(correction));

    expect(await reloadSegments(store)).toEqual([
      createSegment(0, { originalText: 'Hello Linh.', translatedText: '', isBookmarked: true }),
    ]);
  });

  test('mark the summary as outdated', async () => {
    const store = await launchOpen(1);

    await store.dispatch(correctSegment(correction));

    expect(selectSummaryRecord(store.getState(), meetingId)?.isOutdated).toBe(true);
  });

  test('send nothing to the server', async () => {
    const store = await launchOpen(1);

    await store.dispatch(correctSegment(correction));
    await advanceTime(5000);

    expect(store.services.transport.requests).toEqual([]);
  });

  test('unchanged text keeps its translation', async () => {
    const store = await launchOpen(1);

    await store.dispatch(correctSegment({ ...correction, originalText: 'Hello team. ' }));

    expect(getSegments(store)[0]?.translatedText).toBe('Chào cả nhóm.');
  });

  test('the first text of a meeting with nothing to summarise starts its summary', async () => {
    const store = await launchWithMeeting({ status: 'ended', segmentCount: 0 });
    const rejected = createSegment(0, { originalText: '', translatedText: '' });
    await store.dispatch(saveFinalSegment(rejected));

    await store.dispatch(correctSegment(correction));
    await advanceTime();

    expect(getStatus(store)).toBe('summarized');
  });
});
