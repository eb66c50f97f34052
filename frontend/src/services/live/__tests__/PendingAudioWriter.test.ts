import * as fc from 'fast-check';

import { FakeKeyValueStore } from '../../../../test/FakeKeyValueStore';
import { appendChunks, applyAck, createQueue, listSeqs } from '../../../../test/liveAudio';
import { PendingAudioRepository } from '../PendingAudioRepository';
import { PendingAudioWriter } from '../PendingAudioWriter';
import { restoreAudio } from '../restoreAudio';

function createWriter() {
  const store = new FakeKeyValueStore();
  const repository = new PendingAudioRepository(store);
  const queue = createQueue();
  const writer = new PendingAudioWriter(queue, repository, []);
  return {
    store,
    repository,
    queue,
    writer,
    async record(chunkCount: number) {
      appendChunks(queue, chunkCount);
      writer.requestWrite();
      await jest.advanceTimersByTimeAsync(0);
    },
    async acknowledge(seq: number) {
      queue.takeSendableChunks();
      applyAck(queue, seq);
      writer.requestWrite();
      await jest.advanceTimersByTimeAsync(0);
    },
    loadSeqs: async () => (await repository.loadAudio()).chunks.map(({ seq }) => seq),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stores no audio that is acknowledged within 2 s', async () => {
  const { record, acknowledge, loadSeqs } = createWriter();
  await record(19);
  await acknowledge(18);
  await record(19);
  expect(await loadSeqs()).toEqual([]);
});

it('stores audio that is unacknowledged after 2 s', async () => {
  const { record, loadSeqs } = createWriter();
  await record(20);
  expect(await loadSeqs()).toEqual(listSeqs(0, 19));
});

it('stores newer audio on flush', async () => {
  const { writer, record, loadSeqs } = createWriter();
  await record(3);
  await writer.flush();
  expect(await loadSeqs()).toEqual([0, 1, 2]);
});

it('splits a backlog into rows of at most 250 kB', async () => {
  const { store, record } = createWriter();
  await record(1_000);
  const lengths = [...store.values.values()].map((value) => value.length);
  expect(Math.max(...lengths)).toBeLessThan(250_000);
});

it('deletes a row once all of it is acknowledged', async () => {
  const { record, acknowledge, loadSeqs } = createWriter();
  await record(20);
  await record(20);
  await acknowledge(25);
  expect(await loadSeqs()).toEqual(listSeqs(20, 39));
});

it('deletes the rows of dropped audio', async () => {
  const { record, loadSeqs } = createWriter();
  await record(3_000);
  await record(1);
  expect((await loadSeqs())[0]).toBe(100);
});

it('stores the ack every 5 s through silence', async () => {
  const { repository, record, acknowledge } = createWriter();
  for (let seq = 9; seq < 70; seq += 10) {
    await record(10);
    await acknowledge(seq);
  }
  expect((await repository.loadAudio()).ackedSeq).toBe(49);
});

it('retries a failed write', async () => {
  const { store, record, loadSeqs } = createWriter();
  store.isFull = true;
  await record(20);
  store.isFull = false;
  await jest.advanceTimersByTimeAsync(2_000);
  expect(await loadSeqs()).toEqual(listSeqs(0, 19));
});

it('deletes acknowledged rows on a full disk', async () => {
  const { store, record, acknowledge, loadSeqs } = createWriter();
  await record(20);
  store.isFull = true;
  await acknowledge(19);
  expect(await loadSeqs()).toEqual([]);
});

it('leaves records from which a kill at any step loses under 2 s and shows no gap', async () => {
  const steps = fc.array(fc.tuple(fc.nat(30), fc.nat(30)), { maxLength: 12, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, async (counts) => {
      const { repository, queue, record, acknowledge } = createWriter();
      for (const [recordedCount, ackedCount] of counts) {
        await record(recordedCount);
        await acknowledge(queue.ackedSeq + ackedCount);

        const meeting = { durationSec: 0, gaps: [] };
        const { pendingAudio, gaps } = restoreAudio(await repository.loadAudio(), meeting, null);
        expect(gaps).toEqual([]);
        expect(pendingAudio.ackedSeq).toBeLessThanOrEqual(queue.ackedSeq);
        expect(queue.countChunksAfter(pendingAudio.nextSeq - 1)).toBeLessThan(20);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
