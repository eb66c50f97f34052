/**
 * The app's store against the real server, through random faults. FAULT_SEED chooses the faults
 * and the speech; where exactly a fault strikes also depends on the machine's timing.
 */
import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { CHUNK_MS } from '../src/config/live';
import { endMeeting } from '../src/store/live/thunks';
import { readSegments } from '../src/store/transcripts/persistence';
import type { Segment } from '../src/types/meeting';
import { BackendProcess } from './support/BackendProcess';
import { transcribeTags } from './support/chunkTags';
import { type FaultEntry, PHONE_FAULTS } from './support/phoneFaults';
import { ProcessorServer } from './support/ProcessorServer';
import { Random } from './support/Random';
import { createServerFaults } from './support/serverFaults';
import { SimulatedPhone } from './support/SimulatedPhone';
import { Speaker } from './support/Speaker';
import { loadSpeechFixtures } from './support/speechFixtures';
import { verifyTranscript } from './support/verifyTranscript';
import { waitUntil } from './support/waitUntil';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const PHONE_COUNT = 6;
const MAX_BACKLOG_SEC = 40;
const INVALID_MESSAGE = 1008;

const fixtures = loadSpeechFixtures();
const processors = new ProcessorServer({ transcribe: transcribeTags, translate: (text) => text });
const phones: SimulatedPhone[] = [];
let backend: BackendProcess | undefined;

before(async () => {
  backend = await BackendProcess.create(await processors.start());
  await backend.start();
});

afterEach(() => phones.splice(0).forEach((phone) => phone.killApp()));

after(async () => {
  processors.stop();
  await backend?.stop();
});

function createPhone(random: Random): SimulatedPhone {
  const phone = new SimulatedPhone(backend!.url, new Speaker(fixtures, random.createChild()));
  phones.push(phone);
  return phone;
}

/** Ends the meeting offline and restarts the app, so that the upload has to be recovered too. */
async function endMeetingAndLoadSegments(phone: SimulatedPhone): Promise<Segment[]> {
  phone.setOnline(false);
  await phone.speakToEndOfUtterance();
  await phone.launch.store.dispatch(endMeeting());
  await phone.waitUntilStorageIsIdle();
  await phone.restartApp();
  phone.launch.link.dropRule = { matches: ({ type }) => type === 'end', isDelivered: true };
  phone.setOnline(true);
  await waitUntil('the upload', () => !phone.meeting.hasPendingAudio);
  await waitUntil('the audio to be deleted', () =>
    phone.storedKeys.every((key) => !key.includes('/audio/')),
  );
  return phone.launch.store.dispatch(readSegments(phone.meetingId));
}

/** Resolves to the number of faults that occurred. */
async function applyFaults(
  phone: SimulatedPhone,
  entries: FaultEntry[],
  random: Random,
): Promise<number> {
  const faults = entries.flatMap(([name, fault, count]) =>
    Array.from({ length: count }, () => ({ name, fault })),
  );
  for (const { name, fault } of random.shuffleItems(faults)) {
    // Faults may overlap, but not pile up until the buffer overflows.
    await phone.speakUntil('the backlog to shrink', () => phone.backlogSec <= MAX_BACKLOG_SEC);
    await phone.speakChunks(random.drawInteger(0, 30));
    await fault(phone, random).catch((cause) => {
      throw new Error(`The fault "${name}" did not complete`, { cause });
    });
  }
  return faults.length;
}

test(`saves every utterance exactly once through 200 faults (seed ${SEED})`, async (context) => {
  const random = new Random(SEED);
  const serverFaults = createServerFaults(backend!, processors);
  for (let index = 0; index < PHONE_COUNT; index += 1) await createPhone(random).signUp();
  let faultCount = 0;

  const meetings = phones.map(async (phone, index) => {
    const phoneRandom = random.createChild();
    const entries = index === 0 ? [...PHONE_FAULTS, ...serverFaults] : PHONE_FAULTS;
    await phone.startMeeting();
    const count = await applyFaults(phone, entries, phoneRandom);
    faultCount += count;
    verifyTranscript(await endMeetingAndLoadSegments(phone), phone.speaker.utterances);
    assert.ok(!phone.closeCodes.includes(INVALID_MESSAGE), 'the app sent an invalid message');
  });
  // A meeting that outlived a failed test could restart the server after the clean-up.
  await Promise.allSettled(meetings);
  await Promise.all(meetings);

  assert.ok(faultCount >= 200);
  const utterances = phones.flatMap(({ speaker }) => speaker.utterances);
  context.diagnostic(`${faultCount} faults, ${utterances.length} utterances`);
});

test('loses only the recorded gap in an outage beyond five minutes', async () => {
  const phone = createPhone(new Random(SEED));
  await phone.signUp();
  await phone.startMeeting();
  phone.setOnline(false);
  for (let count = 0; count < 3_250; count += 1) phone.recordChunk();

  const segments = await endMeetingAndLoadSegments(phone);

  const [gap, ...otherGaps] = phone.meeting.gaps;
  assert.deepEqual([gap?.startMs, otherGaps], [0, []]);
  assert.ok(phone.meeting.durationSec - gap!.endMs / 1000 >= 290);
  const utterancesAfterGap = phone.speaker.utterances.filter(
    ({ startPosition }) => startPosition * CHUNK_MS >= gap!.endMs,
  );
  verifyTranscript(segments, utterancesAfterGap);
});
