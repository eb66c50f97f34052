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

/** Maps each utterance's id to the segments that hold its chunks, boundaries aside. */
function groupInnerChunks(segments: Segment[], utterances: Utterance[]): Map<number, Segment[]> {
  const segmentsById = new Map(utterances.map(({ id }): [number, Segment[]] => [id, []]));
  for (const segment of segments) {
    for (const { utteranceId, offset } of parseTags(segment.originalText)) {
      const { chunkCount } = utterances[utteranceId - 1]!;
      const isInner = offset >= BOUNDARY_CHUNKS && offset < chunkCount - BOUNDARY_CHUNKS;
      if (isInner) segmentsById.get(utteranceId)!.push(segment);
    }
  }
  return segmentsById;
}

/** Asserts that each utterance is one segment of its own, whole, in order and with its pair. */
export function verifyTranscript(segments: Segment[], utterances: Utterance[]): void {
  verifyOrder(segments);
  for (const { index, originalText } of segments) {
    assert.notEqual(originalText, '', `segment ${index} was rejected`);
  }

  const segmentsById = groupInnerChunks(segments, utterances);
  let previousSegment: Segment | undefined;
  for (const { id, chunkCount, mayBeLost, sourceLang, targetLang } of utterances) {
    const chunkSegments = segmentsById.get(id)!;
    if (!mayBeLost) {
      const expectedCount = chunkCount - 2 * BOUNDARY_CHUNKS;
      assert.equal(chunkSegments.length, expectedCount, `utterance ${id} is missing audio`);
    }
    const [segment] = chunkSegments;
    if (!segment) continue;
    assert.equal(new Set(chunkSegments).size, 1, `utterance ${id} is split`);
    assert.notEqual(segment, previousSegment, `utterance ${id} is merged with the previous one`);
    assert.deepEqual(
      [segment.spokenLang, segment.targetLang],
      [sourceLang, targetLang],
      `utterance ${id} has the wrong language pair`,
    );
    previousSegment = segment;
  }
}
