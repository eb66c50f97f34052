import { createFakeServices } from '../../../test/createFakeServices';
import { createSampleMeeting } from '../../../test/createSampleMeeting';
import FORMAT_1_RECORDS from '../../../test/fixtures/storageFormat1.json';
import { selectStorageNotice } from '../app/selectors';
import { exportMeeting } from '../export/thunks';
import { selectMeetingById, selectMeetings } from '../meetings/selectors';
import { deleteMeeting } from '../meetings/thunks';
import { selectProfile } from '../profile/selectors';
import { selectSummaryView } from '../summaries/selectors';
import { requestSummaryInLang, retrySummary } from '../summaries/thunks';
import { selectSegments, selectTranscriptStatus } from '../transcripts/selectors';
import { openTranscript, saveFinalSegment } from '../transcripts/thunks';
import {
  createSegment,
  findKey,
  findKeys,
  launchStore,
  MEETING_ID,
  seedServices,
} from './testStore';

const CORRUPT_VALUE = '{"format":1,"data":[{"id"';

describe('the sample of format 1', () => {
  const meetingId = 'c4d2f6e8-1a3b-4c5d-8e7f-90a1b2c3d4e5';

  function getSampleData<Data = object>(keySuffix: string) {
    return Object.entries(FORMAT_1_RECORDS).find(([key]) => key.endsWith(keySuffix))![1]
      .data as Data;
  }

  async function openSample() {
    const services = createFakeServices();
    for (const [key, record] of Object.entries(FORMAT_1_RECORDS)) {
      services.keyValueStore.values.set(key, JSON.stringify(record));
    }
    const tokens = services.transport.accounts.signUp('host@example.com', 'password');
    services.tokenStore.tokens = {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
    };
    const store = await launchStore(services);
    await store.dispatch(openTranscript(meetingId));
    return store;
  }

  test('opens whole', async () => {
    const state = (await openSample()).getState();

    expect({
      notice: selectStorageNotice(state),
      profile: selectProfile(state),
      meetings: selectMeetings(state),
      segments: selectSegments(state, meetingId),
      summaryView: selectSummaryView(state, meetingId, 'en'),
    }).toMatchObject({
      notice: null,
      profile: getSampleData('/profile'),
      meetings: [getSampleData('/entry')],
      segments: ['/segments/0', '/segments/1'].flatMap(getSampleData<object[]>),
      summaryView: { summary: getSampleData<{ byLang: { en: object } }>('/summary').byLang.en },
    });
  });

  test('is not rewritten by being opened', async () => {
    const { services } = await openSample();

    for (const [key, record] of Object.entries(FORMAT_1_RECORDS)) {
      if (!key.includes(meetingId)) continue;
      expect(services.keyValueStore.values.get(key)).toBe(JSON.stringify(record));
    }
  });

  test('can be exported', async () => {
    const store = await openSample();

    await store.dispatch(exportMeeting({ meetingId, summaryLang: 'en' }));

    expect(store.services.sharing.files[0]?.content).toContain(
      '[12:04] Bên chị đặt cọc 30%. — You pay a 30% deposit.',
    );
  });

  test('can be summarised in another language', async () => {
    const store = await openSample();

    await store.dispatch(requestSummaryInLang({ meetingId, lang: 'zh' }));

    expect(selectSummaryView(store.getState(), meetingId, 'zh').kind).toBe('ready');
  });
});

describe('one damaged record', () => {
  async function launchWithValue(keySuffix: string, value = CORRUPT_VALUE, segmentCount = 250) {
    const services = await seedServices({
      meetings: [
        createSampleMeeting({ segmentCount, summaryLangs: ['en'] }),
        createSampleMeeting({ id: 'other' }),
      ],
    });
    const key = findKey(services, keySuffix);
    services.keyValueStore.values.set(key, value);
    const store = await launchStore(services);
    await store.dispatch(openTranscript(MEETING_ID));
    return store;
  }

  const RECORDS = [
    '/profile',
    `${MEETING_ID}/entry`,
    `${MEETING_ID}/segments/1`,
    `${MEETING_ID}/summary`,
  ];

  test.each(RECORDS)('%s is reported', async (keySuffix) => {
    const store = await launchWithValue(keySuffix);

    expect(selectStorageNotice(store.getState())).toBe('recordUnreadable');
  });

  test.each(RECORDS)('%s hides no meeting', async (keySuffix) => {
    const store = await launchWithValue(keySuffix);

    expect(selectMeetings(store.getState())).toHaveLength(2);
  });

  test.each(RECORDS)('%s stays on the disk', async (keySuffix) => {
    const store = await launchWithValue(keySuffix);

    expect([...store.services.keyValueStore.values.values()]).toContain(CORRUPT_VALUE);
  });

  test('an index entry is rebuilt from the transcript and the summary', async () => {
    const store = await launchWithValue(`${MEETING_ID}/entry`);

    expect(selectMeetingById(store.getState(), MEETING_ID)).toMatchObject({
      title: 'Unit price',
      sourceLang: 'en',
      targetLang: 'vi',
      durationSec: 1997,
      status: 'summarized',
    });
  });

  test('a meeting with a corrupt index entry can be deleted', async () => {
    const store = await launchWithValue(`${MEETING_ID}/entry`);

    await store.dispatch(deleteMeeting(MEETING_ID));

    expect(findKeys(store.services, MEETING_ID)).toEqual([]);
  });

  test('an index entry in a newer format is reported and not listed', async () => {
    const store = await launchWithValue(`${MEETING_ID}/entry`, '{"format":2,"data":{}}');

    expect(selectStorageNotice(store.getState())).toBe('newerFormat');
    expect(selectMeetings(store.getState())).toMatchObject([{ id: 'other' }]);
  });

  test('a page costs only its own lines', async () => {
    const store = await launchWithValue(`${MEETING_ID}/segments/1`);

    expect(selectSegments(store.getState(), MEETING_ID)).toHaveLength(150);
  });

  test('the only page makes the transcript fail, not appear empty', async () => {
    const store = await launchWithValue(`${MEETING_ID}/segments/0`, CORRUPT_VALUE, 10);

    expect(selectTranscriptStatus(store.getState(), MEETING_ID)).toBe('failed');
  });

  test('the last page does not stop new finals from being saved', async () => {
    const store = await launchWithValue(`${MEETING_ID}/segments/2`);

    await store.dispatch(saveFinalSegment(createSegment(250)));

    expect(selectSegments(store.getState(), MEETING_ID).at(-1)?.index).toBe(250);
  });

  test('a summary is made again by Retry', async () => {
    const store = await launchWithValue(`${MEETING_ID}/summary`);

    await store.dispatch(retrySummary(MEETING_ID));

    expect(selectSummaryView(store.getState(), MEETING_ID, 'en').kind).toBe('ready');
  });
});
