import * as fc from 'fast-check';

import { Resampler } from '../Resampler';

const AMPLITUDE = 10_000;
const RATES = [8_000, 22_050, 24_000, 44_100, 48_000];

function createTone(frequency: number, sampleRate: number) {
  return Int16Array.from({ length: sampleRate }, (_, index) =>
    Math.round(AMPLITUDE * Math.sin((2 * Math.PI * frequency * index) / sampleRate)),
  );
}

/** The amplitude of one frequency in 0.5 s of output, after the filter has settled. */
function measureAmplitude(output: Int16Array, frequency: number) {
  let real = 0;
  let imaginary = 0;
  output.subarray(4_000, 12_000).forEach((sample, index) => {
    real += sample * Math.cos((2 * Math.PI * frequency * index) / 16_000);
    imaginary += sample * Math.sin((2 * Math.PI * frequency * index) / 16_000);
  });
  return Math.hypot(real, imaginary) / 4_000;
}

it('passes 16 kHz audio through unchanged', () => {
  const tone = createTone(440, 16_000);
  expect(new Resampler(16_000).resample(tone)).toEqual(tone);
});

it.each(RATES)('turns one second at %i Hz into 16,000 samples', (rate) => {
  expect(new Resampler(rate).resample(createTone(440, rate))).toHaveLength(16_000);
});

it.each(RATES)('keeps the pitch and level of a 3 kHz tone from %i Hz', (rate) => {
  const output = new Resampler(rate).resample(createTone(3_000, rate));
  expect(measureAmplitude(output, 3_000) / AMPLITUDE).toBeCloseTo(1, 1);
});

it.each([44_100, 48_000])('attenuates the alias of a 9 kHz tone from %i Hz by 50 dB', (rate) => {
  const output = new Resampler(rate).resample(createTone(9_000, rate));
  expect(20 * Math.log10(measureAmplitude(output, 7_000) / AMPLITUDE)).toBeLessThan(-50);
});

it('clips the overshoot of a full-scale step without wrapping around', () => {
  const output = new Resampler(48_000).resample(new Int16Array(4_800).fill(32_767));
  expect(Math.min(...output.subarray(16))).toBeGreaterThan(25_000);
});

it('gives the same output however the input is split into buffers', () => {
  const cutPoints = fc.array(fc.integer({ min: 0, max: 2_000 }));
  fc.assert(
    fc.property(fc.constantFrom(...RATES), cutPoints, (rate, cuts) => {
      const input = createTone(440, rate).subarray(0, 2_000);
      const bounds = [0, ...cuts.sort((a, b) => a - b), input.length];
      const resampler = new Resampler(rate);
      const output = bounds
        .slice(1)
        .flatMap((end, index) => [...resampler.resample(input.subarray(bounds[index], end))]);
      expect(output).toEqual([...new Resampler(rate).resample(input)]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
