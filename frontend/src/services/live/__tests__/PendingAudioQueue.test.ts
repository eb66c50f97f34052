import * as fc from 'fast-check';

import {
  appendChunks,
  applyAck,
  createQueue,
  listSeqs,
  SILENT_CHUNK,
} from '../../../../test/liveAudio';

it('holds five minutes without dropping audio', () => {
  expect(createQueue(2_999).appendChunk(SILENT_CHUNK)).toEqual([]);
});

it('drops the oldest block beyond five minutes', () => {
  expect(createQueue(3_000).appendChunk(SILENT_CHUNK)).toEqual([{ firstSeq: 0, lastSeq: 99 }]);
});

it('never drops audio that is in flight', () => {
  const queue = createQueue(3_000);
  queue.takeSendableChunks();
  expect(queue.appendChunk(SILENT_CHUNK)).toEqual([{ firstSeq: 600, lastSeq: 699 }]);
});

it('counts chunks for flow control, not seq values', () => {
  const queue = createQueue(3_000);
  queue.takeSendableChunks();
  appendChunks(queue, 1);
  applyAck(queue, 2);
  expect(queue.takeSendableChunks().map(({ seq }) => seq)).toEqual([700, 701, 702]);
});

it('ignores an ack below an earlier one', () => {
  const queue = createQueue(10);
  queue.takeSendableChunks();
  applyAck(queue, 5);
  applyAck(queue, -1);
  expect(queue.ackedSeq).toBe(5);
});

it('keeps unsent chunks whatever the ack says', () => {
  const queue = createQueue(5);
  queue.takeSendableChunks();
  appendChunks(queue, 5);
  applyAck(queue, 9);
  expect(queue.firstUntranscribedChunk?.seq).toBe(5);
});

it('keeps transcribed chunks, but does not resend them', () => {
  const queue = createQueue(5);
  queue.takeSendableChunks();
  queue.markTranscribed(2);
  queue.resetInFlight();
  expect(queue.takeSendableChunks().map(({ seq }) => seq)).toEqual([3, 4]);
  expect(queue.countChunksAfter(-1)).toBe(5);
});

it('drops transcribed audio first, without reporting a loss', () => {
  const queue = createQueue(3_000);
  queue.takeSendableChunks();
  queue.markTranscribed(0);
  expect(queue.appendChunk(SILENT_CHUNK)).toEqual([]);
  expect(queue.untranscribedCount).toBe(3_000);
});

it('acknowledges, drops or keeps each chunk exactly once, within both limits', () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom('append', 'append', 'send', 'ack', 'disconnect'), fc.nat(1_500)),
    { maxLength: 30, size: 'max' },
  );
  fc.assert(
    fc.property(steps, (operations) => {
      const queue = createQueue();
      const removedSeqs: number[] = [];
      let inFlightSeqs: number[] = [];
      for (const [operation, count] of operations) {
        if (operation === 'append') {
          const dropped = listSeqs(1, count).flatMap(() => queue.appendChunk(SILENT_CHUNK));
          removedSeqs.push(...dropped.flatMap((range) => listSeqs(range.firstSeq, range.lastSeq)));
        } else if (operation === 'send') {
          inFlightSeqs.push(...queue.takeSendableChunks().map(({ seq }) => seq));
        } else if (operation === 'ack') {
          const ackedSeqs = inFlightSeqs.splice(0, count);
          applyAck(queue, ackedSeqs.at(-1) ?? -1);
          removedSeqs.push(...ackedSeqs);
        } else {
          queue.resetInFlight();
          inFlightSeqs = [];
        }
        expect(inFlightSeqs.length).toBeLessThanOrEqual(600);
        expect(queue.countChunksAfter(-1)).toBeLessThanOrEqual(3_000);
      }
      const keptSeqs = queue.getChunksAfter(-1, Infinity).map(({ seq }) => seq);
      const allSeqs = [...removedSeqs, ...keptSeqs].sort((a, b) => a - b);
      expect(allSeqs.join()).toBe(listSeqs(0, queue.nextSeq - 1).join());
    }),
    { seed: 1, numRuns: 40 },
  );
});
