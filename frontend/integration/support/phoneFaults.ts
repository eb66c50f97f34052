/** Each fault lets the speaker talk on, and resolves only once it has really occurred. */
import { setTimeout as sleep } from 'node:timers/promises';

import { CHUNK_MS, WRITE_RETRY_DELAY_MS } from '../../src/config/live';
import { changeLanguages, pauseMeeting, resumeMeeting } from '../../src/store/live/thunks';
import { LANGS } from '../../src/types/language';
import type { DropRule, FaultySocket, LinkMessage } from './FaultySocket';
import type { KillRule } from './FaultyStorage';
import type { Random } from './Random';
import type { SimulatedPhone } from './SimulatedPhone';
import { waitUntil } from './waitUntil';

export type PhoneFault = (phone: SimulatedPhone, random: Random) => Promise<void>;
export type FaultEntry = [name: string, fault: PhoneFault, count: number];

const isFinal = (message: LinkMessage) => message.type === 'segment' && message.isFinal;
const isPartial = (message: LinkMessage) => message.type === 'segment' && !message.isFinal;

async function dropAt(phone: SimulatedPhone, rule: DropRule, intervalMs?: number): Promise<void> {
  const { link } = phone.launch;
  link.dropRule = rule;
  await phone.speakUntil('the message to drop at', () => link.dropRule === null, intervalMs);
}

async function speakUntilConnected(phone: SimulatedPhone): Promise<FaultySocket> {
  const { link } = phone.launch;
  await phone.speakUntil('a connection', () => link.workingSocket !== undefined);
  return link.workingSocket!;
}

/** Runs `fault` in the middle of an outage. */
function whileOffline(fault: PhoneFault): PhoneFault {
  return async (phone, random) => {
    phone.setOnline(false);
    await phone.speakChunks(random.drawInteger(0, 50));
    await fault(phone, random);
    await phone.speakChunks(random.drawInteger(0, 50));
    phone.setOnline(true);
  };
}

function withSlowStorage(fault: PhoneFault): PhoneFault {
  return async (phone, random) => {
    const { storage } = phone.launch;
    storage.delayMs = random.drawInteger(20, 250);
    await fault(phone, random);
    // Long enough to overlap the reconnect.
    await phone.speakChunks(60);
    storage.delayMs = 0;
  };
}

const dropAtAnyMessage: PhoneFault = (phone, random) => {
  let remainingCount = random.drawInteger(0, 40);
  return dropAt(phone, {
    matches: () => remainingCount-- === 0,
    isDelivered: random.drawBoolean(),
  });
};

const dropAtAck: PhoneFault = (phone, random) =>
  dropAt(phone, { matches: ({ type }) => type === 'ack', isDelivered: random.drawBoolean() });

const dropBeforeFinal: PhoneFault = (phone) =>
  dropAt(phone, { matches: isFinal, isDelivered: false });

const dropBetweenFinalAndAck: PhoneFault = (phone) =>
  dropAt(phone, { matches: isFinal, isDelivered: true });

/** The server sends partials only for audio in real time. */
const dropAfterPartial: PhoneFault = (phone) =>
  dropAt(phone, { matches: isPartial, isDelivered: true }, CHUNK_MS);

const stallBriefly: PhoneFault = async (phone, random) => {
  const socket = await speakUntilConnected(phone);
  const channel = random.drawItem([socket.uplink, socket.downlink]);
  channel.hold();
  await phone.speakChunks(random.drawInteger(30, 120));
  channel.releaseAll();
};

/** In half of the cases the server still receives audio, and its finals are lost. */
const stallUntilTimeout: PhoneFault = async (phone, random) => {
  const socket = await speakUntilConnected(phone);
  socket.downlink.hold();
  if (random.drawBoolean()) socket.uplink.hold();
  await phone.speakUntil('the app to abandon the socket', () => !socket.isWorking);
};

const throttleUplink: PhoneFault = async (phone, random) => {
  const { uplink } = await speakUntilConnected(phone);
  const chunksPerMessage = random.drawInteger(2, 4);
  uplink.hold();
  for (let messageCount = 0; messageCount < 40; messageCount += 1) {
    await phone.speakChunks(chunksPerMessage);
    uplink.releaseOne();
  }
  uplink.releaseAll();
};

const expireToken: PhoneFault = async (phone) => {
  const { link } = phone.launch;
  link.isTokenExpired = true;
  link.sockets.forEach((socket) => socket.drop());
  await phone.speakUntil('a token refresh', () => !link.isTokenExpired);
};

const fillDisk: PhoneFault = async (phone, random) => {
  const { storage } = phone.launch;
  await phone.waitUntilStorageIsIdle();
  const { failedWriteCount } = storage;
  storage.isFull = true;
  await dropBetweenFinalAndAck(phone, random);
  await phone.speakUntil('a failed write', () => storage.failedWriteCount > failedWriteCount);
  await dropAtAnyMessage(phone, random);
  storage.isFull = false;
  // Timers of equal delay fire in order, so the app has retried its writes when this one fires.
  await sleep(WRITE_RETRY_DELAY_MS);
};

async function restartAndResume(phone: SimulatedPhone, random: Random): Promise<void> {
  await phone.restartApp();
  await sleep(random.drawInteger(0, 200));
  await phone.launch.store.dispatch(resumeMeeting());
}

const killApp: PhoneFault = async (phone, random) => {
  await phone.speakUntilSpeechIsStored();
  await restartAndResume(phone, random);
};

/** Buffers speech offline, so that finals, acks and deletions are certain to follow. */
async function killAppAt(phone: SimulatedPhone, random: Random, rule: KillRule): Promise<void> {
  const { storage } = phone.launch;
  phone.setOnline(false);
  await phone.speakChunks(random.drawInteger(0, 60));
  await phone.speakUntilSpeechIsStored();
  storage.delayMs = random.drawInteger(0, 40);
  storage.killRule = rule;
  phone.setOnline(true);
  await phone.speakUntil('the write to kill at', () => storage.isKilled);
  await restartAndResume(phone, random);
}

const killAppWhileSavingFinal: PhoneFault = (phone, random) =>
  killAppAt(phone, random, {
    matches: (keys) => keys.some((key) => key.includes('/segments/')),
    isApplied: random.drawBoolean(),
  });

const killAppAtAnyWrite: PhoneFault = (phone, random) => {
  let remainingCount = random.drawInteger(0, 6);
  return killAppAt(phone, random, {
    matches: () => remainingCount-- === 0,
    isApplied: random.drawBoolean(),
  });
};

/** The finals that the app has received, and shown, were never saved. */
const killAppOnFullDisk: PhoneFault = async (phone, random) => {
  const { storage } = phone.launch;
  phone.setOnline(false);
  await phone.speakUntilSpeechIsStored();
  storage.isFull = true;
  phone.setOnline(true);
  await dropBetweenFinalAndAck(phone, random);
  // Deletions work on a full disk, so a retry that deleted this audio would lose it.
  await sleep(WRITE_RETRY_DELAY_MS);
  await restartAndResume(phone, random);
};

const swapLanguages: PhoneFault = async (phone, random) => {
  await phone.speakToEndOfUtterance();
  const sourceLang = random.drawItem(LANGS.filter((lang) => lang !== phone.pair.sourceLang));
  const targetLang = random.drawItem(LANGS.filter((lang) => lang !== sourceLang));
  phone.pair = { sourceLang, targetLang };
  await phone.launch.store.dispatch(changeLanguages(phone.pair));
};

const pauseAndResume: PhoneFault = async (phone, random) => {
  const { store, fakes } = phone.launch;
  await phone.speakToEndOfUtterance();
  if (random.drawBoolean()) await store.dispatch(pauseMeeting());
  else fakes.recordingSession.emit('interruptionBegan');
  await sleep(random.drawInteger(0, 200));
  await store.dispatch(resumeMeeting());
};

/** Drops the connection at the control message that `fault` causes. */
function withDropAt(messageType: 'swap' | 'pause', fault: PhoneFault): PhoneFault {
  return async (phone, random) => {
    const { link } = phone.launch;
    const matches = ({ type }: LinkMessage) => type === messageType;
    link.dropRule = { matches, isDelivered: random.drawBoolean() };
    await waitUntil(
      `a ${messageType} message`,
      () => link.dropRule === null,
      async () => {
        await fault(phone, random);
        await phone.speakChunks(5);
      },
    );
  };
}

/** These strike each phone on its own. */
export const PHONE_FAULTS: FaultEntry[] = [
  ['drop at any message', dropAtAnyMessage, 5],
  ['drop at an ack', dropAtAck, 2],
  ['drop before a final', dropBeforeFinal, 2],
  ['drop between a final and its ack', dropBetweenFinalAndAck, 4],
  ['drop after a partial', dropAfterPartial, 1],
  ['drop at a swap', withDropAt('swap', swapLanguages), 1],
  ['drop at a pause', withDropAt('pause', pauseAndResume), 1],
  ['brief stall', stallBriefly, 2],
  ['half-open socket', stallUntilTimeout, 1],
  ['throttled link', throttleUplink, 2],
  ['expired token', expireToken, 1],
  ['slow storage and a drop', withSlowStorage(dropBetweenFinalAndAck), 3],
  ['full disk and a drop', fillDisk, 1],
  ['app kill', killApp, 1],
  ['app kill while offline', whileOffline(killApp), 1],
  ['app kill while saving a final', killAppWhileSavingFinal, 1],
  ['app kill at any write', killAppAtAnyWrite, 2],
  ['app kill on a full disk', killAppOnFullDisk, 1],
  ['swap while offline', whileOffline(swapLanguages), 3],
  ['pause while offline', whileOffline(pauseAndResume), 2],
];
