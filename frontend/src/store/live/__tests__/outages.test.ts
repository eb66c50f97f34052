import { TestPhone } from '../../../../test/TestPhone';
import { selectStorageNotice } from '../../app/selectors';
import { deleteMeeting } from '../../meetings/thunks';
import {
  selectBacklogSec,
  selectConnectionState,
  selectDroppedAudioSec,
  selectIsBufferNearlyFull,
  selectPartials,
  selectUploadState,
} from '../selectors';
import { droppedAudioNoticeDismissed } from '../slice';
import { changeLanguages, endMeeting, pauseMeeting, resumeMeeting } from '../thunks';

async function createOfflinePhone() {
  const phone = await TestPhone.createRecording();
  await phone.setOnline(false);
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('offline', () => {
  it('reports the outage and its backlog', async () => {
    const phone = await createOfflinePhone();
    await phone.recordSilence(60);
    expect(phone.select(selectConnectionState)).toEqual({ kind: 'reconnecting' });
    expect(phone.select(selectBacklogSec)).toBe(60);
  });

  it('transcribes a backlog beyond the flow control window in order', async () => {
    const phone = await createOfflinePhone();
    await phone.speakSentences(50);
    await phone.setOnline(true);
    const startTimes = (await phone.loadSegments()).map(({ startMs }) => startMs);
    expect(startTimes).toEqual(Array.from({ length: 50 }, (_, index) => index * 1_500));
  });

  it('removes the partials', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitSpeech(0.5);
    await jest.advanceTimersByTimeAsync(0);
    await phone.setOnline(false);
    expect(phone.select(selectPartials)).toEqual([]);
  });

  it('applies a language change to the later audio only', async () => {
    const phone = await createOfflinePhone();
    await phone.speakSentences(1);
    await phone.store.dispatch(changeLanguages({ sourceLang: 'en', targetLang: 'zh' }));
    await phone.speakSentences(1);
    await phone.setOnline(true);
    expect(await phone.loadSegments()).toMatchObject([{ targetLang: 'vi' }, { targetLang: 'zh' }]);
  });

  it('separates the speech before and after a pause', async () => {
    const phone = await createOfflinePhone();
    phone.services.microphone.emitSpeech(1);
    await phone.store.dispatch(pauseMeeting());
    await phone.store.dispatch(resumeMeeting());
    await phone.speakSentences(1);
    await phone.setOnline(true);
    expect(await phone.loadSegments()).toMatchObject([{ endMs: 1_000 }, { startMs: 1_000 }]);
  });
});

describe('overflow', () => {
  it('vibrates once, a minute before audio is dropped', async () => {
    const phone = await createOfflinePhone();
    await phone.recordSilence(239);
    expect(phone.services.device.vibrationCount).toBe(0);
    await phone.recordSilence(30);
    expect(phone.services.device.vibrationCount).toBe(1);
  });

  it('warns on a weak signal that never disconnects', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.transport.liveDelayMs = 600_000;
    await phone.recordSilence(240);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(phone.select(selectConnectionState)).toEqual({ kind: 'behind' });
    expect(phone.select(selectIsBufferNearlyFull)).toBe(true);
  });

  it('records consecutive drops as one gap', async () => {
    const phone = await createOfflinePhone();
    await phone.recordSilence(330);
    expect(phone.getMeeting()?.gaps).toEqual([{ startMs: 0, endMs: 30_000 }]);
  });

  it('counts the dropped audio since the notice was dismissed', async () => {
    const phone = await createOfflinePhone();
    await phone.recordSilence(330);
    phone.store.dispatch(droppedAudioNoticeDismissed());
    await phone.recordSilence(10);
    expect(phone.select(selectDroppedAudioSec)).toBe(10);
  });

  it('keeps a language change whose first audio was dropped', async () => {
    const phone = await createOfflinePhone();
    await phone.speakSentences(1);
    await phone.store.dispatch(changeLanguages({ sourceLang: 'en', targetLang: 'zh' }));
    await phone.recordSilence(310);
    await phone.speakSentences(1);
    await phone.setOnline(true);
    expect(await phone.loadSegments()).toMatchObject([{ targetLang: 'zh' }]);
  });
});

describe('refusals', () => {
  it.each([
    [1013, 'processor_unavailable'],
    [4429, 'account_audio_limit'],
  ])('keeps the audio through close code %i', async (code, reason) => {
    const phone = await TestPhone.createRecording();
    phone.services.transport.refuseSockets(code, reason);
    await phone.speakSentences(2);
    await jest.advanceTimersByTimeAsync(1_000);
    phone.services.transport.restoreSockets();
    await jest.advanceTimersByTimeAsync(4_000);
    expect(await phone.loadSegments()).toHaveLength(2);
    expect(phone.select(selectConnectionState)).toEqual({ kind: 'connected' });
  });
});

describe('a full disk', () => {
  it('is reported', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.keyValueStore.isFull = true;
    await phone.speakSentences(1);
    expect(phone.select(selectStorageNotice)).toBe('saveFailed');
  });

  async function createPhoneWithUnsavedSentences(count: number) {
    const phone = await TestPhone.createRecording();
    phone.services.keyValueStore.isFull = true;
    for (let index = 0; index < count; index += 1) await phone.speakSentences(1);
    return phone;
  }

  it('does not stop the captions, even beyond the flow control window', async () => {
    const phone = await createPhoneWithUnsavedSentences(45);
    expect(phone.select(selectPartials)).toHaveLength(45);
  });

  it('is not reported as a weak signal', async () => {
    const phone = await createPhoneWithUnsavedSentences(10);
    expect(phone.select(selectConnectionState)).toEqual({ kind: 'connected' });
  });

  it('does not stop the captions after a reconnect', async () => {
    const phone = await createPhoneWithUnsavedSentences(1);
    await phone.setOnline(false);
    await phone.speakSentences(1);
    await phone.setOnline(true);
    expect(phone.select(selectPartials)).toMatchObject([{ startMs: 0 }, { startMs: 1_500 }]);
  });

  it('loses no sentence when it lasts beyond five minutes', async () => {
    const phone = await createPhoneWithUnsavedSentences(1);
    for (let count = 0; count < 31; count += 1) await phone.recordSilence(10);
    await phone.speakSentences(1);
    phone.services.keyValueStore.isFull = false;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(await phone.loadSegments()).toHaveLength(2);
    expect(phone.getMeeting()?.gaps).toEqual([]);
  });

  it('loses no sentence once space is freed', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.keyValueStore.isFull = true;
    await phone.speakSentences(3);
    phone.services.transport.disconnectSockets();
    phone.services.keyValueStore.isFull = false;
    await jest.advanceTimersByTimeAsync(2_000);
    expect(await phone.loadSegments()).toHaveLength(3);
  });
});

describe('ending offline', () => {
  async function createPhoneWithUpload() {
    const phone = await createOfflinePhone();
    await phone.speakSentences(2);
    await phone.store.dispatch(endMeeting());
    return phone;
  }

  it('reports the pending upload', async () => {
    const phone = await createPhoneWithUpload();
    expect(phone.getMeeting()).toMatchObject({ status: 'ended', hasPendingAudio: true });
    expect(phone.select((state) => selectUploadState(state, phone.meetingId))).toMatchObject({
      connection: { kind: 'reconnecting' },
      backlogSec: 3,
    });
  });

  it('transcribes the buffered audio before the summary', async () => {
    const phone = await createPhoneWithUpload();
    await phone.setOnline(true);
    expect(phone.services.transport.getRequests('POST /summary')).toMatchObject([
      { body: { segments: { length: 2 } } },
    ]);
  });

  it('uploads while a new meeting records', async () => {
    const phone = await createPhoneWithUpload();
    const endedMeetingId = phone.meetingId;
    await phone.startMeeting();
    await phone.speakSentences(3);
    await phone.setOnline(true);
    expect(await phone.loadSegments(endedMeetingId)).toHaveLength(2);
    expect(await phone.loadSegments()).toHaveLength(3);
    expect(phone.services.microphone.isCapturing).toBe(true);
  });

  it('sends nothing of a deleted meeting', async () => {
    const phone = await createPhoneWithUpload();
    await phone.store.dispatch(deleteMeeting(phone.meetingId));
    await phone.setOnline(true);
    await jest.advanceTimersByTimeAsync(60_000);
    const messageTypes = phone.services.transport.liveMessages.map(({ type }) => type);
    expect(messageTypes).not.toContain('audio');
    expect(phone.listAudioKeys()).toEqual([]);
  });
});
