import { createSampleMeeting } from '../../../test/createSampleMeeting';
import { getItemKey, insertGaps } from '../transcriptItems';

const { segments } = createSampleMeeting({ segmentCount: 2 });

it.each([
  ['before the first segment', 0, ['gap-0', 'segment-0', 'segment-1']],
  ['between two segments', 6000, ['segment-0', 'gap-6000', 'segment-1']],
  ['after the last segment', 20_000, ['segment-0', 'segment-1', 'gap-20000']],
])('inserts a gap %s', (_position, startMs, expectedKeys) => {
  const items = insertGaps(segments, [{ startMs, endMs: startMs + 1000 }]);
  expect(items.map(getItemKey)).toEqual(expectedKeys);
});
