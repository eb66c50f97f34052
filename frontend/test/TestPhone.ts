import { initializeApp } from '../src/store/app/thunks';
import { type AppStore, createAppStore } from '../src/store/createAppStore';
import { selectLiveMeetingId } from '../src/store/live/selectors';
import { startMeeting } from '../src/store/live/thunks';
import { selectMeetingById } from '../src/store/meetings/selectors';
import { readSegments } from '../src/store/transcripts/persistence';
import type { RootState } from '../src/store/types';
import type { Meeting, Segment } from '../src/types/meeting';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { seedAccount } from './seedAccount';

export const MEETING_DETAILS = {
  title: 'Supplier call',
  sourceLang: 'en',
  targetLang: 'vi',
} as const;

/** The app's store over fakes, for tests that run under Jest's fake timers. */
export class TestPhone {
  meetingId = '';
  services: FakeServices = createFakeServices();
  store: AppStore = createAppStore(this.services);

  static async createSignedIn(): Promise<TestPhone> {
    const phone = new TestPhone();
    await seedAccount(phone.services);
    await phone.store.dispatch(initializeApp());
    return phone;
  }

  static async createRecording(): Promise<TestPhone> {
    const phone = await TestPhone.createSignedIn();
    await phone.startMeeting();
    return phone;
  }

  select<Result>(selector: (state: RootState) => Result): Result {
    return selector(this.store.getState());
  }

  getMeeting(meetingId = this.meetingId): Meeting | undefined {
    return selectMeetingById(this.store.getState(), meetingId);
  }

  loadSegments(meetingId = this.meetingId): Promise<Segment[]> {
    return this.store.dispatch(readSegments(meetingId));
  }

  listAudioKeys(): string[] {
    return [...this.services.keyValueStore.values.keys()].filter((key) => key.includes('/audio/'));
  }

  async startMeeting(): Promise<void> {
    await this.store.dispatch(startMeeting(MEETING_DETAILS));
    this.meetingId = this.select(selectLiveMeetingId) ?? '';
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Each sentence is 1 s of speech and 0.5 s of silence. */
  async speakSentences(count: number): Promise<void> {
    for (let index = 0; index < count; index += 1) this.services.microphone.emitSentence();
    await jest.advanceTimersByTimeAsync(0);
  }

  async recordSilence(seconds: number): Promise<void> {
    this.services.microphone.emitSilence(seconds);
    await jest.advanceTimersByTimeAsync(0);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.services.network.setOnline(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Launches a new store, online, from what is stored now. The old one runs no clean-up. */
  async killAndLaunch(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
    const { keyValueStore, device } = this.services;
    this.services = { ...createFakeServices(), device };
    keyValueStore.values.forEach((value, key) =>
      this.services.keyValueStore.values.set(key, value),
    );
    await seedAccount(this.services);
    this.store = createAppStore(this.services);
    await this.store.dispatch(initializeApp());
    await jest.advanceTimersByTimeAsync(0);
  }
}
