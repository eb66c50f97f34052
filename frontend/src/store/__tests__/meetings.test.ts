import { createSampleMeeting } from '../../../test/createSampleMeeting';
import { selectStorageNotice } from '../app/selectors';
import { initializeApp } from '../app/thunks';
import { createAppStore } from '../createAppStore';
import { exportMeeting } from '../export/thunks';
import { selectLiveMeetingId } from '../live/selectors';
import { createMeeting, updateMeeting } from '../meetings/persistence';
import { selectMeetingById, selectMeetings } from '../meetings/selectors';
import { deleteMeeting, renameMeeting } from '../meetings/thunks';
import { saveFinalSegment } from '../transcripts/thunks';
import {
  advanceTime,
  createSegment,
  findKeys,
  killAfterWrites,
  launchSignedIn,
  launchStore,
  launchWithMeeting,
  MEETING_ID,
  seedServices,
  type TestStore,
} from './testStore';

const NEW_MEETING = { title: 'Call', sourceLang: 'en', targetLang: 'vi' } as const;

function getMeeting(store: TestStore) {
  return selectMeetingById(store.getState(), MEETING_ID);
}

describe('the list', () => {
  const meetings = ['2027-01-02', '2027-01-03', '2027-01-01'].map((date) =>
    createSampleMeeting({ id: date, createdAt: `${date}T09:00:00.000Z` }),
  );

  test('is ordered newest first', async () => {
    const store = await launchSignedIn({ meetings });

    expect(selectMeetings(store.getState()).map(({ id }) => id)).toEqual([
      '2027-01-03',
      '2027-01-02',
      '2027-01-01',
    ]);
  });

  test('is loaded without reading a transcript or a summary', async () => {
    const services = await seedServices({ meetings });
    const { readKeys } = services.keyValueStore;
    readKeys.length = 0;

    await launchStore(services);

    expect(readKeys.filter((key) => /segments|summary/.test(key))).toEqual([]);
  });
});

describe('creating', () => {
  test('stores a live meeting', async () => {
    const store = await launchSignedIn();

    const { id } = await store.dispatch(createMeeting(NEW_MEETING));

    expect(selectMeetings((await launchStore(store.services)).getState())).toMatchObject([
      { id, ...NEW_MEETING },
    ]);
  });

  test('lists nothing if the disk is full', async () => {
    const store = await launchSignedIn();
    store.services.keyValueStore.isFull = true;

    await expect(store.dispatch(createMeeting(NEW_MEETING))).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(selectMeetings(store.getState())).toEqual([]);
  });
});

describe('updating', () => {
  test('a failed write raises the storage notice', async () => {
    const store = await launchWithMeeting();
    store.services.keyValueStore.isFull = true;

    await store.dispatch(updateMeeting(MEETING_ID, { durationSec: 1 }));

    expect(selectStorageNotice(store.getState())).toBe('saveFailed');
  });

  test('a change whose write failed is stored with the next one', async () => {
    const store = await launchWithMeeting();
    store.services.keyValueStore.isFull = true;
    await store.dispatch(updateMeeting(MEETING_ID, { durationSec: 1 }));
    store.services.keyValueStore.isFull = false;

    await store.dispatch(updateMeeting(MEETING_ID, { targetLang: 'zh' }));

    expect(getMeeting(await launchStore(store.services))?.durationSec).toBe(1);
  });

  test('a new title is stored in its normal form', async () => {
    const store = await launchWithMeeting();

    await store.dispatch(renameMeeting({ meetingId: MEETING_ID, title: ' Ha\u0300ng 📦 ' }));

    expect(getMeeting(await launchStore(store.services))?.title).toBe('Hàng 📦');
  });

  test('a rename that cannot be stored keeps the previous title', async () => {
    const store = await launchWithMeeting({ title: 'Previous' });
    store.services.keyValueStore.isFull = true;

    await expect(
      store.dispatch(renameMeeting({ meetingId: MEETING_ID, title: 'New' })),
    ).rejects.toMatchObject({ code: 'storage_failed' });
    expect(getMeeting(store)?.title).toBe('Previous');
  });
});

describe('deleting', () => {
  test('removes every key and export of the meeting', async () => {
    const store = await launchWithMeeting({ segmentCount: 250 });
    await store.dispatch(exportMeeting({ meetingId: MEETING_ID, summaryLang: 'en' }));

    await store.dispatch(deleteMeeting(MEETING_ID));

    expect([...findKeys(store.services, MEETING_ID), ...store.services.sharing.files]).toEqual([]);
  });

  test('keeps a meeting whose id starts with the same characters', async () => {
    const meetings = ['a', 'ab'].map((id) => createSampleMeeting({ id }));
    const store = await launchSignedIn({ meetings });

    await store.dispatch(deleteMeeting('a'));

    expect(selectMeetings((await launchStore(store.services)).getState())).toMatchObject([
      { id: 'ab' },
    ]);
  });

  test('is not undone by later writes', async () => {
    const store = await launchWithMeeting();

    await store.dispatch(deleteMeeting(MEETING_ID));
    await store.dispatch(saveFinalSegment(createSegment(50)));
    await store.dispatch(updateMeeting(MEETING_ID, { status: 'summarized' }));

    expect(findKeys(store.services, MEETING_ID)).toEqual([]);
  });

  test('is completed by the next launch after a kill', async () => {
    const meetings = [createSampleMeeting()];
    const services = await seedServices({ meetings, profile: { freeMeetingUsed: true } });
    services.billing.state = 'failing';
    const killedStore = createAppStore(killAfterWrites(services, 1));
    await killedStore.dispatch(initializeApp());
    void killedStore.dispatch(deleteMeeting(MEETING_ID));
    await advanceTime();

    await launchStore(services);

    expect(findKeys(services, MEETING_ID)).toEqual([]);
  });

  test('a failure leaves an unfinished meeting resumable', async () => {
    const store = await launchWithMeeting({ status: 'paused' });
    const { keyValueStore } = store.services;
    keyValueStore.isFull = true;
    jest.spyOn(keyValueStore, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await expect(store.dispatch(deleteMeeting(MEETING_ID))).rejects.toThrow();

    expect(selectLiveMeetingId(store.getState())).toBe(MEETING_ID);
  });
});
