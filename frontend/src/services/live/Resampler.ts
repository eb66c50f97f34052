import { SAMPLE_RATE } from '../../config/live';

/** The filter passes up to 6 kHz and stops from 8 kHz, the output's Nyquist frequency. */
const CUTOFF_RATIO = 7 / 16;
const TRANSITION_RATIO = 2 / 16;
/** A Hamming window needs this many taps divided by the transition width; it attenuates 53 dB. */
const HAMMING_WIDTH = 3.3;

function computeGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : computeGreatestCommonDivisor(b, a % b);
}

/** A windowed-sinc low-pass with unit gain, centred `fraction` of a sample after its middle tap. */
function createKernel(radius: number, cutoff: number, fraction: number): Float32Array {
  const taps = Float32Array.from({ length: 2 * radius }, (_, index) => {
    const offset = index - (radius - 1) - fraction;
    const angle = 2 * Math.PI * cutoff * offset;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (0.54 + 0.46 * Math.cos((Math.PI * offset) / radius));
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map((tap) => tap / gain);
}

/** Converts a stream at `inputRate` to 16 kHz with a polyphase filter, across buffer boundaries. */
export class Resampler {
  /** One kernel for each position that an output sample can have between two input samples. */
  private readonly kernels: Float32Array[];
  /** The distance between output samples, in phases. An input sample spans `kernels.length`. */
  private readonly step: number;
  private readonly tapCount: number;
  private unreadInput: Int16Array;
  private phase = 0;

  constructor(readonly inputRate: number) {
    const divisor = computeGreatestCommonDivisor(inputRate, SAMPLE_RATE);
    const phaseCount = SAMPLE_RATE / divisor;
    const bandwidth = Math.min(1, SAMPLE_RATE / inputRate);
    const radius = Math.ceil(HAMMING_WIDTH / (TRANSITION_RATIO * bandwidth) / 2);
    this.kernels = Array.from({ length: phaseCount }, (_, phase) =>
      createKernel(radius, CUTOFF_RATIO * bandwidth, phase / phaseCount),
    );
    this.step = inputRate / divisor;
    this.tapCount = 2 * radius;
    this.unreadInput = new Int16Array(this.tapCount - 1);
  }

  resample(samples: Int16Array): Int16Array {
    if (this.inputRate === SAMPLE_RATE) return samples;

    const { kernels, step, tapCount } = this;
    const input = new Int16Array(this.unreadInput.length + samples.length);
    input.set(this.unreadInput);
    input.set(samples, this.unreadInput.length);

    const endPosition = (input.length - tapCount + 1) * kernels.length;
    const output = new Int16Array(Math.max(0, Math.ceil((endPosition - this.phase) / step)));
    let position = this.phase;
    for (let index = 0; index < output.length; index += 1, position += step) {
      const start = Math.floor(position / kernels.length);
      const kernel = kernels[position % kernels.length]!;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap += 1) sum += input[start + tap]! * kernel[tap]!;
      output[index] = Math.max(-32_768, Math.min(32_767, Math.round(sum)));
    }

    this.unreadInput = input.slice(Math.floor(position / kernels.length));
    this.phase = position % kernels.length;
    return output;
  }
}
