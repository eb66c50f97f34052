import { MEETING_DETAILS, TestPhone } from '../../../../test/TestPhone';
import { updateMeeting } from '../../meetings/persistence';
import { selectMeetings } from '../../meetings/selectors';
import { saveGlossaryEntry } from '../../profile/thunks';
import { selectSegments } from '../../transcripts/selectors';
import {
  selectElapsedSec,
  selectInputLevel,
  selectIsNearMaxDuration,
  selectLiveMeetingId,
  selectPartials,
  selectPauseReason,
} from '../selectors';
import { changeLanguages, endMeeting, pauseMeeting, resumeMeeting, startMeeting } from '../thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startMeeting', () => {
  it('creates no meeting when the microphone is denied', async () => {
    const phone = await TestPhone.createSignedIn();
    phone.services.microphone.isPermissionGranted = false;
    expect(await phone.store.dispatch(startMeeting(MEETING_DETAILS))).toBe('microphoneDenied');
    expect(phone.select(selectMeetings)).toEqual([]);
  });

  it('creates one meeting for a double tap', async () => {
    const phone = await TestPhone.createSignedIn();
    await Promise.all([phone.startMeeting(), phone.startMeeting()]);
    expect(phone.select(selectMeetings)).toHaveLength(1);
  });

  it('can be repeated after a failed write', async () => {
    const phone = await TestPhone.createSignedIn();
    phone.services.keyValueStore.isFull = true;
    await expect(phone.startMeeting()).rejects.toMatchObject({ code: 'storage_failed' });
    phone.services.keyValueStore.isFull = false;
    await phone.startMeeting();
    expect(phone.services.microphone.isCapturing).toBe(true);
  });

  it('sends the glossary in start', async () => {
    const phone = await TestPhone.createSignedIn();
    await phone.store.dispatch(saveGlossaryEntry({ term: 'Tolka', translations: {} }));
    await phone.startMeeting();
    expect(phone.services.transport.liveMessages).toMatchObject([
      { type: 'start', glossary: [{ term: 'Tolka' }] },
    ]);
  });
});

describe('captions', () => {
  it('replaces a partial with a final of the same id', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitSpeech(0.5);
    await jest.advanceTimersByTimeAsync(0);
    const [partial] = phone.select(selectPartials);
    await phone.recordSilence(0.5);
    expect(await phone.loadSegments()).toMatchObject([{ id: partial!.id, isFinal: true }]);
  });

  it('never shows a line twice or not at all while it turns final', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitSpeech(0.5);
    await jest.advanceTimersByTimeAsync(0);
    const lineCounts = new Set();
    phone.store.subscribe(() => {
      const state = phone.store.getState();
      lineCounts.add(selectPartials(state).length + selectSegments(state, phone.meetingId).length);
    });
    await phone.recordSilence(0.5);
    expect([...lineCounts]).toEqual([1]);
  });

  it('refuses equal languages', async () => {
    const phone = await TestPhone.createRecording();
    const command = changeLanguages({ sourceLang: 'zh', targetLang: 'zh' });
    await expect(phone.store.dispatch(command)).rejects.toThrow('must differ');
  });
});

describe('pausing', () => {
  it('turns the open utterance into a final', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitSpeech(1);
    await phone.store.dispatch(pauseMeeting());
    await jest.advanceTimersByTimeAsync(0);
    expect(await phone.loadSegments()).toHaveLength(1);
  });

  it('turns the microphone and the level meter off', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitAudio({
      samples: new Int16Array(2_400).fill(6_000),
      sampleRate: 16_000,
    });
    await phone.store.dispatch(pauseMeeting());
    expect(phone.services.microphone.isCapturing).toBe(false);
    expect(phone.select(selectInputLevel)).toBe(0);
  });

  it('says so in the notification', async () => {
    const phone = await TestPhone.createRecording();
    await phone.store.dispatch(pauseMeeting());
    expect(phone.services.recordingSession.notification?.title).toBe('Meeting paused');
  });

  it('leaves the pause out of the meeting time', async () => {
    const phone = await TestPhone.createRecording();
    await phone.recordSilence(2);
    await phone.store.dispatch(pauseMeeting());
    await jest.advanceTimersByTimeAsync(60_000);
    await phone.store.dispatch(resumeMeeting());
    await phone.recordSilence(3);
    expect(phone.select(selectElapsedSec)).toBe(5);
  });

  it('stays paused when the permission was revoked', async () => {
    const phone = await TestPhone.createRecording();
    await phone.store.dispatch(pauseMeeting());
    phone.services.microphone.isPermissionGranted = false;
    expect(await phone.store.dispatch(resumeMeeting())).toBe('microphoneDenied');
    expect(phone.getMeeting()?.status).toBe('paused');
  });
});

describe('interruptions', () => {
  it('pauses for a call', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.recordingSession.emit('interruptionBegan');
    expect(phone.select(selectPauseReason)).toBe('call');
    expect(phone.getMeeting()?.status).toBe('paused');
  });

  it('prompts once to resume when the call ends', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.recordingSession.emit('interruptionBegan');
    phone.services.recordingSession.emit('interruptionEnded');
    phone.services.recordingSession.emit('interruptionEnded');
    expect(phone.select(selectPauseReason)).toBe('callEnded');
    expect(phone.services.device.vibrationCount).toBe(1);
  });

  it('ignores a call during a pause by the user', async () => {
    const phone = await TestPhone.createRecording();
    await phone.store.dispatch(pauseMeeting());
    phone.services.recordingSession.emit('interruptionBegan');
    phone.services.recordingSession.emit('interruptionEnded');
    expect(phone.select(selectPauseReason)).toBe('user');
  });

  it('restarts capture after a route change', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.recordingSession.emit('routeChanged');
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.services.microphone.startCount).toBe(2);
  });

  it('pauses and vibrates when the microphone stalls for good', async () => {
    const phone = await TestPhone.createRecording();
    await jest.advanceTimersByTimeAsync(9_000);
    expect(phone.select(selectPauseReason)).toBe('microphone');
    expect(phone.services.device.vibrationCount).toBe(1);
  });

  it('pauses when the background session cannot start', async () => {
    const phone = await TestPhone.createSignedIn();
    jest.spyOn(phone.services.recordingSession, 'startSession').mockRejectedValue(new Error());
    await phone.startMeeting();
    expect(phone.select(selectPauseReason)).toBe('microphone');
  });
});

describe('ending', () => {
  it('transcribes the incomplete last chunk', async () => {
    const phone = await TestPhone.createRecording();
    phone.services.microphone.emitAudio({
      samples: new Int16Array(2_400).fill(6_000),
      sampleRate: 16_000,
    });
    await phone.store.dispatch(endMeeting());
    await jest.advanceTimersByTimeAsync(0);
    expect(await phone.loadSegments()).toMatchObject([{ endMs: 200 }]);
  });

  it('leaves no microphone, notification, timer or stored audio behind', async () => {
    const phone = await TestPhone.createRecording();
    await phone.speakSentences(3);
    await phone.store.dispatch(endMeeting());
    await jest.advanceTimersByTimeAsync(1_000);
    expect(phone.services.microphone.isCapturing).toBe(false);
    expect(phone.services.recordingSession.notification).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
    expect(phone.listAudioKeys()).toEqual([]);
  });
});

describe('maximum length', () => {
  /** Skips ahead through recovery, which continues a meeting at its stored duration. */
  async function createRecordingAt(durationSec: number) {
    const phone = await TestPhone.createRecording();
    await phone.store.dispatch(updateMeeting(phone.meetingId, { durationSec }));
    await phone.killAndLaunch();
    await phone.store.dispatch(resumeMeeting());
    return phone;
  }

  it('does not warn before 2 h 55 min', async () => {
    const phone = await createRecordingAt(10_499);
    await phone.recordSilence(0.9);
    expect(phone.select(selectIsNearMaxDuration)).toBe(false);
  });

  it('warns and vibrates once at 2 h 55 min', async () => {
    const phone = await createRecordingAt(10_499);
    await phone.recordSilence(5);
    expect(phone.select(selectIsNearMaxDuration)).toBe(true);
    expect(phone.services.device.vibrationCount).toBe(1);
  });

  it('ends at exactly 3 h without any timer', async () => {
    const phone = await createRecordingAt(10_799);
    phone.services.microphone.emitAudio({ samples: new Int16Array(50_000), sampleRate: 16_000 });
    expect(phone.select(selectLiveMeetingId)).toBeNull();
    expect(phone.getMeeting()).toMatchObject({ status: 'ended', durationSec: 10_800 });
  });
});
