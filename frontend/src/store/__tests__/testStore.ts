import { createFakeServices, type FakeServices } from '../../../test/createFakeServices';
import { createSampleMeeting, type SampleMeetingOptions } from '../../../test/createSampleMeeting';
import { type AccountSeed, seedAccount } from '../../../test/seedAccount';
import type { Segment } from '../../types/meeting';
import { initializeApp } from '../app/thunks';
import { type AppStore, createAppStore } from '../createAppStore';
import { suspendLiveMeetings } from '../live/teardown';
import { selectMeetingById } from '../meetings/selectors';

export const MEETING_ID = 'sample-meeting';

export interface TestStore extends AppStore {
  services: FakeServices;
}

const launchedStores: AppStore[] = [];

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  await Promise.all(launchedStores.splice(0).map((store) => store.dispatch(suspendLiveMeetings())));
  jest.useRealTimers();
});

/** Runs pending promises, and the timers of the next `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Launching again with the same services is an app restart. */
export async function launchStore(services = createFakeServices()): Promise<TestStore> {
  const store = createAppStore(services);
  launchedStores.push(store);
  await store.dispatch(initializeApp());
  await advanceTime();
  return { ...store, services };
}

export async function seedServices(seed: AccountSeed = {}): Promise<FakeServices> {
  const services = createFakeServices();
  await seedAccount(services, seed);
  return services;
}

export async function launchSignedIn(seed: AccountSeed = {}): Promise<TestStore> {
  return launchStore(await seedServices(seed));
}

export function seedMeeting(options: SampleMeetingOptions = {}): Promise<FakeServices> {
  return seedServices({ meetings: [createSampleMeeting({ summaryLangs: ['en'], ...options })] });
}

export async function launchWithMeeting(options: SampleMeetingOptions = {}): Promise<TestStore> {
  return launchStore(await seedMeeting(options));
}

export function createSegment(index: number, fields: Partial<Segment> = {}): Segment {
  return {
    id: `segment-${index}`,
    meetingId: MEETING_ID,
    index,
    startMs: index * 4000,
    endMs: index * 4000 + 3000,
    spokenLang: 'en',
    originalText: `Line ${index}`,
    translatedText: `Dòng ${index}`,
    targetLang: 'vi',
    isFinal: true,
    ...fields,
  };
}

export function getStatus(store: AppStore, meetingId = MEETING_ID): string | undefined {
  return selectMeetingById(store.getState(), meetingId)?.status;
}

export function findKeys(services: FakeServices, fragment: string): string[] {
  return [...services.keyValueStore.values.keys()].filter((key) => key.includes(fragment));
}

export function findKey(services: FakeServices, suffix: string): string {
  const key = findKeys(services, suffix).find((candidate) => candidate.endsWith(suffix));
  if (key === undefined) throw new Error(`No stored key ends with ${suffix}`);
  return key;
}

/**
 * Returns services that share the storage of `services` until `writeCount` writes have been made.
 * Every later storage call stays pending, as in a process that was killed.
 */
export function killAfterWrites(services: FakeServices, writeCount: number): FakeServices {
  let remainingWriteCount = writeCount;
  const wrap = <Store extends object>(store: Store, writeMethods: string[]): Store =>
    new Proxy(store, {
      get:
        (target, name: string) =>
        (...args: unknown[]) => {
          if (writeMethods.includes(name)) remainingWriteCount -= 1;
          if (remainingWriteCount < 0) return new Promise(() => {});
          return Reflect.apply(Reflect.get(target, name) as () => unknown, target, args);
        },
    });
  return {
    ...services,
    keyValueStore: wrap(services.keyValueStore, ['setItem', 'multiSet', 'multiRemove']),
    tokenStore: wrap(services.tokenStore, ['saveTokens', 'clearTokens']),
  };
}
