import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Chunker } from '../../src/services/live/Chunker';
import { BACKEND_DIRECTORY } from './BackendProcess';

const FIXTURE_DIRECTORY = path.join(BACKEND_DIRECTORY, 'tests/fixtures');
const FILE_NAMES = [
  'en-hello-team.wav',
  'en-send-invoice.wav',
  'vi-price-excludes-tax.wav',
  'zh-ship-by-friday.wav',
  'en-yes.wav',
];
const SPEECH_AMPLITUDE = 1_000;

/** The samples of a mono 16-bit WAV file. Bytes after the file are ignored. */
export function decodeWav(wav: Buffer): Int16Array {
  const start = wav.indexOf('data') + 8;
  const byteCount = wav.readUInt32LE(start - 4);
  return new Int16Array(new Uint8Array(wav.subarray(start, start + byteCount)).buffer);
}

function containsSpeech(chunk: Int16Array): boolean {
  return chunk.some((sample) => Math.abs(sample) > SPEECH_AMPLITUDE);
}

/** The server's synthetic sentences as 100 ms chunks, without the silence around them. */
export function loadSpeechFixtures(): Int16Array[][] {
  return FILE_NAMES.map((fileName) => {
    const samples = decodeWav(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
    const chunks = new Chunker().pushSamples(samples);
    return chunks.slice(chunks.findIndex(containsSpeech), chunks.findLastIndex(containsSpeech) + 1);
  });
}
