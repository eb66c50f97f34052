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
import { PHONE_FAULTS } from './support/phoneFaults';
import { ProcessorServer } from './support/ProcessorServer';
import { Random } from './support/Random';
import { SimulatedPhone } from './support/SimulatedPhone';
import { Speaker } from './support/Speaker';
import { loadSpeechFixtures } from './support/speechFixtures';
import { verifyTranscript } from './support/verifyTranscript';
import { waitUntil } from './support/waitUntil';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const PHONE_COUNT = 6;
const INVALID_MESSAGE = 1008;
const PROCESSOR_UNAVAILABLE = 1013;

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

function countCloses(closeCode: number): number {
  const sockets = phones.flatMap(({ launches }) => launches.flatMap(({ link }) => link.sockets));
  return sockets.filter((socket) => socket.closeCode === closeCode).length;
}

async function restartServer(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
  await backend!.stop(signal);
  await backend!.start();
}

async function failProcessors(): Promise<void> {
  const closeCount = countCloses(PROCESSOR_UNAVAILABLE);
  processors.isAvailable = false;
  await waitUntil('close code 1013', () => countCloses(PROCESSOR_UNAVAILABLE) > closeCount);
  processors.isAvailable = true;
}

/** These strike all phones at once. */
const SERVER_FAULTS = [
  () => restartServer('SIGKILL'),
  () => restartServer('SIGTERM'),
  failProcessors,
  failProcessors,
];

/** Ends the meeting offline and restarts the app, so that the upload has to be recovered too. */
async function endMeetingAndLoadSegments(phone: SimulatedPhone): Promise<Segment[]> {
  await phone.speakUntil('storage to settle', () => phone.launch.storage.isSettled);
  phone.setOnline(false);
  await phone.speakToEndOfUtterance();
  await phone.launch.store.dispatch(endMeeting());
  await phone.waitUntilStored();
  await phone.restartApp();
  phone.launch.link.dropRule = { matches: ({ type }) => type === 'end', isDelivered: true };
  phone.setOnline(true);
  await waitUntil('the upload', () => !phone.meeting.hasPendingAudio);
  await waitUntil('the audio to be deleted', () =>
    phone.storedKeys.every((key) => !key.includes('/audio/')),
  );
  return phone.launch.store.dispatch(readSegments(phone.meetingId));
}

test(`saves every utterance exactly once through 200 faults (seed ${SEED})`, async (context) => {
  const random = new Random(SEED);
  const faults = PHONE_FAULTS.flatMap(([name, fault, count]) =>
    Array.from({ length: count }, () => ({ name, fault })),
  );
  const phoneFaultTotal = PHONE_COUNT * faults.length;
  let phoneFaultCount = 0;
  let serverFaultCount = 0;

  async function applyServerFaults(serverFaults: typeof SERVER_FAULTS): Promise<void> {
    for (const fault of serverFaults) {
      const dueCount = (phoneFaultTotal * (serverFaultCount + 1)) / (serverFaults.length + 1);
      await waitUntil('the next server fault', () => phoneFaultCount >= dueCount);
      await fault();
      serverFaultCount += 1;
    }
  }

  async function holdMeeting(phone: SimulatedPhone, phoneRandom: Random): Promise<void> {
    for (const { name, fault } of phoneRandom.shuffleItems(faults)) {
      await phone.speakChunks(phoneRandom.drawInteger(0, 30));
      await fault(phone, phoneRandom).catch((cause) => {
        throw new Error(`The fault "${name}" did not complete`, { cause });
      });
      phoneFaultCount += 1;
    }
    await phone.speakUntil('the server faults', () => serverFaultCount === SERVER_FAULTS.length);
    verifyTranscript(await endMeetingAndLoadSegments(phone), phone.speaker.utterances);
  }

  for (let index = 0; index < PHONE_COUNT; index += 1) createPhone(random);
  await Promise.all(phones.map((phone) => phone.signUp()));
  await Promise.all(phones.map((phone) => phone.startMeeting()));
  await Promise.all([
    applyServerFaults(random.shuffleItems(SERVER_FAULTS)),
    ...phones.map((phone) => holdMeeting(phone, random.createChild())),
  ]);

  const utterances = phones.flatMap(({ speaker }) => speaker.utterances);
  const exemptCount = utterances.filter(({ mayBeLost }) => mayBeLost).length;
  context.diagnostic(
    `${phoneFaultCount + serverFaultCount} faults, ${utterances.length} utterances, ` +
      `of which ${exemptCount} were too recent at a kill to be required`,
  );
  assert.ok(phoneFaultCount >= 200);
  assert.equal(countCloses(INVALID_MESSAGE), 0);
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
  const utterances = phone.speaker.utterances.map((utterance) => ({
    ...utterance,
    mayBeLost: (utterance.endPosition - utterance.chunkCount) * CHUNK_MS < gap!.endMs,
  }));
  verifyTranscript(segments, utterances);
});
