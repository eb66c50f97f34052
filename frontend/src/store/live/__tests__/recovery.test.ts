import { TEST_LOGIN } from '../../../../dev/testLogin';
import { TestPhone } from '../../../../test/TestPhone';
import { selectStorageNotice } from '../../app/selectors';
import { signIn, signOut } from '../../auth/thunks';
import { recoverLiveMeetings } from '../recovery';
import { selectElapsedSec, selectLiveMeetingId, selectPauseReason } from '../selectors';
import { endMeeting, resumeMeeting } from '../thunks';

async function createPhoneWithBacklog(sentenceCount: number) {
  const phone = await TestPhone.createRecording();
  await phone.setOnline(false);
  await phone.speakSentences(sentenceCount);
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reopens a live meeting as paused, with the microphone off', async () => {
  const phone = await TestPhone.createRecording();
  await phone.killAndLaunch();
  expect(phone.getMeeting()?.status).toBe('paused');
  expect(phone.select(selectPauseReason)).toBe('restart');
  expect(phone.services.microphone.isCapturing).toBe(false);
});

it('transcribes the stored audio without Resume', async () => {
  const phone = await createPhoneWithBacklog(8);
  await phone.killAndLaunch();
  expect(await phone.loadSegments()).toHaveLength(8);
});

it.each([
  [2, 2_000],
  [3.9, 2_000],
  [4, 4_000],
])('keeps all but under 2 s of a sentence that a kill cuts at %f s', async (seconds, endMs) => {
  const phone = await createPhoneWithBacklog(0);
  phone.services.microphone.emitSpeech(seconds);
  await phone.killAndLaunch();
  expect(await phone.loadSegments()).toMatchObject([{ startMs: 0, endMs }]);
});

it('transcribes stored audio again if its final was shown but never saved', async () => {
  const phone = await createPhoneWithBacklog(4);
  phone.services.keyValueStore.isFull = true;
  await phone.setOnline(true);
  await phone.killAndLaunch();
  expect(await phone.loadSegments()).toHaveLength(4);
});

it('saves new sentences after a launch that could not read the last page', async () => {
  const phone = await TestPhone.createRecording();
  await phone.speakSentences(1);
  await phone.store.dispatch(signOut());
  const { keyValueStore } = phone.services;
  const multiGet = keyValueStore.multiGet.bind(keyValueStore);
  const failingRead = jest.spyOn(keyValueStore, 'multiGet').mockImplementation(async (keys) => {
    if (keys.some((key) => key.includes('/segments/'))) throw new Error('disk I/O error');
    return multiGet(keys);
  });
  await phone.store.dispatch(signIn(TEST_LOGIN));
  await jest.advanceTimersByTimeAsync(0);
  failingRead.mockRestore();

  await phone.store.dispatch(resumeMeeting());
  await phone.speakSentences(1);
  expect(await phone.loadSegments()).toHaveLength(2);
});

it('continues the index and the time after the last final', async () => {
  const phone = await TestPhone.createRecording();
  await phone.speakSentences(1);
  await phone.killAndLaunch();
  await phone.store.dispatch(resumeMeeting());
  await phone.speakSentences(1);
  expect(await phone.loadSegments()).toMatchObject([
    { index: 0, endMs: 1_000 },
    { index: 1, startMs: 1_000 },
  ]);
});

it('keeps the time of acknowledged silence', async () => {
  const phone = await TestPhone.createRecording();
  for (let second = 0; second < 60; second += 1) await phone.recordSilence(1);
  await phone.killAndLaunch();
  expect(phone.select(selectElapsedSec)).toBeGreaterThan(55);
});

it('resumes the upload of an ended meeting', async () => {
  const phone = await createPhoneWithBacklog(1);
  await phone.store.dispatch(endMeeting());
  await phone.killAndLaunch();
  expect(await phone.loadSegments()).toHaveLength(1);
  expect(phone.getMeeting()).toMatchObject({ status: 'summarized', hasPendingAudio: false });
});

it('reports a corrupt audio row and records its gap', async () => {
  const phone = await createPhoneWithBacklog(8);
  const key = phone.listAudioKeys().find((audioKey) => audioKey.endsWith('/0-19'));
  phone.services.keyValueStore.values.set(key!, '{');
  await phone.killAndLaunch();
  expect(phone.select(selectStorageNotice)).toBe('recordUnreadable');
  expect(phone.getMeeting()?.gaps).toEqual([{ startMs: 0, endMs: 2_000 }]);
});

it('ends an older meeting whose End could not be stored', async () => {
  const phone = await createPhoneWithBacklog(8);
  const olderMeetingId = phone.meetingId;
  phone.services.keyValueStore.isFull = true;
  await phone.store.dispatch(endMeeting());
  await jest.advanceTimersByTimeAsync(1_000);
  phone.services.keyValueStore.isFull = false;
  await phone.startMeeting();
  await phone.killAndLaunch();
  expect(phone.getMeeting(olderMeetingId)?.status).toBe('summarized');
  expect(phone.select(selectLiveMeetingId)).toBe(phone.meetingId);
});

it('leaves a running meeting alone', async () => {
  const phone = await TestPhone.createRecording();
  await phone.store.dispatch(recoverLiveMeetings());
  expect(phone.getMeeting()?.status).toBe('live');
});

it('keeps even the last second of audio through sign-out and sign-in', async () => {
  const phone = await createPhoneWithBacklog(1);
  await phone.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(0);
  await phone.setOnline(true);
  await phone.store.dispatch(signIn(TEST_LOGIN));
  await jest.advanceTimersByTimeAsync(0);
  expect(await phone.loadSegments()).toHaveLength(1);
});
