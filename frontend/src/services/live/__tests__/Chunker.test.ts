import * as fc from 'fast-check';

import { Chunker } from '../Chunker';

it('returns every sample once, in order, in chunks of 1,600', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(4_000), { maxLength: 8 }), (lengths) => {
      const chunker = new Chunker();
      let sampleCount = 0;
      const chunks = lengths.flatMap((length) =>
        chunker.pushSamples(Int16Array.from({ length }, () => sampleCount++)),
      );

      expect(chunks).toHaveLength(Math.floor(sampleCount / 1_600));
      const output = chunks.flatMap((chunk) => [...chunk]);
      expect(output).toHaveLength(chunks.length * 1_600);
      expect(output.every((sample, index) => sample === index)).toBe(true);
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('pads the remainder with zeros', () => {
  const chunker = new Chunker();
  chunker.pushSamples(new Int16Array(1_602).fill(7));
  expect([...chunker.takeRemainder()!]).toEqual([7, 7, ...new Array(1_598).fill(0)]);
});

it('has no remainder after whole chunks', () => {
  const chunker = new Chunker();
  chunker.pushSamples(new Int16Array(3_200));
  expect(chunker.takeRemainder()).toBeNull();
});
