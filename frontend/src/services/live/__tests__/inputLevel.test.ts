import { measureInputLevel } from '../inputLevel';

it.each([
  ['digital silence', 0, 0],
  ['noise at -70 dB', 10, 0],
  ['speech at -30 dB', 1_036, 0.67],
  ['full scale', -32_768, 1],
])('measures %s', (_name, amplitude, expectedLevel) => {
  expect(measureInputLevel(new Int16Array(1_600).fill(amplitude))).toBe(expectedLevel);
});
