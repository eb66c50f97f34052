import assert from 'node:assert/strict';

import type { Segment } from '../../src/types/meeting';
import { parseTags } from './chunkTags';
import type { Utterance } from './Speaker';

/** Voice detection may put 200 ms at either end of an utterance into another segment, or none. */
const BOUNDARY_CHUNKS = 2;

function verifyOrder(segments: Segment[]): void {
  segments.slice(1).forEach((segment, position) => {
    const previous = segments[position]!;
    assert.ok(segment.index > previous.index, `segment ${segment.index} repeats an index`);
    assert.ok(segment.startMs >= previous.endMs, `segment ${segment.index} overlaps the previous`);
  });
  const tags = segments.flatMap(({ originalText }) => parseTags(originalText));
  tags.slice(1).forEach(({ utteranceId, offset }, position) => {
    const previous = tags[position]!;
    const isLater = (utteranceId - previous.utteranceId || offset - previous.offset) > 0;
    assert.ok(isLater, `chunk ${offset} of utterance ${utteranceId} is repeated or out of order`);
  });
}

/** Asserts that each utterance is one segment of its own, whole, in order and with its pair. */
export function verifyTranscript(segments: Segment[], utterances: Utterance[]): void {
  verifyOrder(segments);
  for (const { index, originalText } of segments) {
    assert.notEqual(originalText, '', `segment ${index} was rejected`);
  }

  const savedChunks = segments.flatMap((segment) =>
    parseTags(segment.originalText).map((tag) => ({ ...tag, segment })),
  );
  let previousSegment: Segment | undefined;
  for (const { id, chunkCount, sourceLang, targetLang } of utterances) {
    const innerChunks = savedChunks.filter(
      ({ utteranceId, offset }) =>
        utteranceId === id && offset >= BOUNDARY_CHUNKS && offset < chunkCount - BOUNDARY_CHUNKS,
    );
    const expectedCount = chunkCount - 2 * BOUNDARY_CHUNKS;
    assert.equal(innerChunks.length, expectedCount, `utterance ${id} is missing audio`);

    const { segment } = innerChunks[0]!;
    assert.equal(innerChunks.at(-1)!.segment, segment, `utterance ${id} is split`);
    assert.notEqual(segment, previousSegment, `utterance ${id} is merged with the previous one`);
    assert.deepEqual(
      [segment.spokenLang, segment.targetLang],
      [sourceLang, targetLang],
      `utterance ${id} has the wrong language pair`,
    );
    previousSegment = segment;
  }
}
