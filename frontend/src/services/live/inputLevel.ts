const FULL_SCALE = 32_768;
/** A quiet room and close speech, in dB relative to full scale. */
const MIN_DB = -60;
const MAX_DB = -15;

/** The RMS level of `samples` on a decibel scale from 0 to 1, in steps of 0.01. */
export function measureInputLevel(samples: Int16Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index += 1) energy += samples[index]! ** 2;
  const decibels = 20 * Math.log10(Math.sqrt(energy / samples.length) / FULL_SCALE);
  const level = Math.max(0, Math.min(1, (decibels - MIN_DB) / (MAX_DB - MIN_DB)));
  return Math.round(level * 100) / 100;
}
