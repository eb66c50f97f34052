import { FakeKeyValueStore } from '../../../../test/FakeKeyValueStore';
import { listSeqs, SILENT_CHUNK } from '../../../../test/liveAudio';
import { PendingAudioRepository } from '../PendingAudioRepository';
import { restoreAudio, type RestoredAudio } from '../restoreAudio';

const NEW_MEETING = { durationSec: 0, gaps: [] };

/** Rows 10-19 and 20-29, after an ack of 9. */
async function createStoredRows() {
  const store = new FakeKeyValueStore();
  const repository = new PendingAudioRepository(store);
  for (const firstSeq of [20, 10]) {
    const row = { firstSeq, lastSeq: firstSeq + 9 };
    const chunks = listSeqs(row.firstSeq, row.lastSeq).map((seq) => ({ ...SILENT_CHUNK, seq }));
    await repository.saveRow(row, chunks, 9);
  }
  return { store, repository };
}

function getSeqs({ pendingAudio }: RestoredAudio) {
  return pendingAudio.chunks.map(({ seq }) => seq);
}

it('restores the stored chunks in order', async () => {
  const { repository } = await createStoredRows();
  const restored = restoreAudio(await repository.loadAudio(), NEW_MEETING, null);
  expect(getSeqs(restored)).toEqual(listSeqs(10, 29));
});

it('leaves out audio that the last final covers', async () => {
  const { repository } = await createStoredRows();
  const restored = restoreAudio(await repository.loadAudio(), NEW_MEETING, { endMs: 2_500 });
  expect(getSeqs(restored)).toEqual(listSeqs(25, 29));
});

it('leaves out audio that is recorded as a gap', async () => {
  const { repository } = await createStoredRows();
  const meeting = { durationSec: 0, gaps: [{ startMs: 1_000, endMs: 1_500 }] };
  const restored = restoreAudio(await repository.loadAudio(), meeting, null);
  expect(getSeqs(restored)).toEqual(listSeqs(15, 29));
});

it.each([
  ['truncated JSON', (json: string) => json.slice(0, 100)],
  ['a chunk of the wrong size', (json: string) => json.replace('AAAA', '')],
])('turns a row with %s into a gap, and keeps the other row', async (_name, corruptRow) => {
  const { store, repository } = await createStoredRows();
  store.values.set('audio/20-29', corruptRow(store.values.get('audio/20-29')!));
  const restored = restoreAudio(await repository.loadAudio(), NEW_MEETING, null);
  expect(restored.gaps).toEqual([{ startMs: 2_000, endMs: 3_000 }]);
  expect(getSeqs(restored)).toEqual(listSeqs(10, 19));
});

it.each([
  ['row', { rows: [{ firstSeq: 0, lastSeq: 49 }] }, {}, null],
  ['ack', { ackedSeq: 49 }, {}, null],
  ['final', {}, {}, { endMs: 5_000 }],
  ['duration', {}, { durationSec: 5 }, null],
  ['gap', {}, { gaps: [{ startMs: 0, endMs: 5_000 }] }, null],
])('continues seq above the last saved %s', (_name, storedFields, meetingFields, lastFinal) => {
  const stored = { ackedSeq: 5, rows: [], chunks: [], ...storedFields };
  const restored = restoreAudio(stored, { ...NEW_MEETING, ...meetingFields }, lastFinal);
  expect(restored.pendingAudio.nextSeq).toBe(50);
});

it('opens audio stored in format 1', async () => {
  const store = new FakeKeyValueStore();
  const pcm = `${'A'.repeat(4_267)}=`;
  store.values.set('audio/ackedSeq', '{"format":1,"data":6}');
  store.values.set(
    'audio/7-7',
    `{"format":1,"data":[{"seq":7,"pcm":"${pcm}","sourceLang":"zh","targetLang":"vi","followsPause":true}]}`,
  );
  const stored = await new PendingAudioRepository(store).loadAudio();
  expect(restoreAudio(stored, NEW_MEETING, null).pendingAudio).toEqual({
    chunks: [{ seq: 7, pcm, sourceLang: 'zh', targetLang: 'vi', followsPause: true }],
    ackedSeq: 6,
    nextSeq: 8,
  });
});
