import { readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { ROOT_DIRECTORY } from '../expoServer';

const SAMPLE_RATE = 16_000;
const PAUSE_SAMPLES = SAMPLE_RATE * 1.5;
const NOISE_AMPLITUDE = 20;
const FIXTURE_NAMES = ['en-hello-team', 'en-send-invoice', 'vi-price-excludes-tax'];
const UTTERANCE_COUNT = 30;

export const MICROPHONE_AUDIO_PATH = path.join(tmpdir(), 'tolka-e2e-microphone.wav');

function readFixture(name: string): number[] {
  const file = readFileSync(path.join(ROOT_DIRECTORY, 'backend/tests/fixtures', `${name}.wav`));
  return [...new WaveFile(file).getSamples()];
}

/** Writes the file that Chromium plays as its microphone: spoken sentences with pauses. */
export function writeMicrophoneAudio(): void {
  const utterances = FIXTURE_NAMES.map(readFixture);
  const pause = Array<number>(PAUSE_SAMPLES).fill(0);
  // The fake processor tells utterances apart by their samples, so no two may be identical.
  const samples = Array.from({ length: UTTERANCE_COUNT })
    .flatMap((_, index) => [...pause, ...utterances[index % utterances.length]!])
    .map((sample, index) => sample + Math.round(NOISE_AMPLITUDE * Math.sin(index * index)));
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(MICROPHONE_AUDIO_PATH, wave.toBuffer());
}
