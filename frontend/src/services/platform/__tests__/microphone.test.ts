import { requestRecordingPermissionsAsync, type PermissionResponse } from 'expo-audio';
import { EventEmitter } from 'node:events';

import { CAPTURE_STALL_TIMEOUT_MS } from '../../../config/live';
import { AudioCapture } from '../../live/AudioCapture';
import { createMicrophone } from '../microphone';

const mockStartStream = jest.fn<Promise<void>, []>();
let mockStreams: MockAudioStream[] = [];

/** Like the native stream, it ignores `stop()` until `start()` has resolved. */
class MockAudioStream extends EventEmitter {
  isStreaming = false;
  release = jest.fn();

  constructor(readonly options: object) {
    super();
    mockStreams.push(this);
  }

  async start() {
    await mockStartStream();
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }

  emitSamples(samples: number[], sampleRate: number) {
    this.emit('audioStreamBuffer', { data: Int16Array.from(samples).buffer, sampleRate });
  }
}

jest.mock('expo-audio', () => ({
  requestRecordingPermissionsAsync: jest.fn(),
  AudioModule: { AudioStream: jest.fn((options) => new MockAudioStream(options)) },
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockStreams = [];
  mockStartStream.mockReset();
});

afterEach(() => jest.clearAllTimers());

test.each([true, false])('resolves the permission request to granted: %s', async (granted) => {
  jest
    .mocked(requestRecordingPermissionsAsync)
    .mockResolvedValue({ granted } as PermissionResponse);

  expect(await createMicrophone().requestPermission()).toBe(granted);
});

test('requests 16 kHz mono 16-bit audio', async () => {
  await createMicrophone().startCapture(jest.fn());

  expect(mockStreams[0]?.options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
});

test('delivers each buffer with its actual sample rate', async () => {
  const onAudio = jest.fn();
  await createMicrophone().startCapture(onAudio);

  mockStreams[0]?.emitSamples([1, -32768], 48_000);

  expect(onAudio).toHaveBeenCalledWith({ samples: Int16Array.of(1, -32768), sampleRate: 48_000 });
});

test('delivers zeros while the system silences no client', async () => {
  const onAudio = jest.fn();
  await createMicrophone(() => false).startCapture(onAudio);

  mockStreams[0]?.emitSamples([0, 0], 16_000);

  expect(onAudio).toHaveBeenCalledTimes(1);
});

test('delivers sound while the system silences another app', async () => {
  const onAudio = jest.fn();
  await createMicrophone(() => true).startCapture(onAudio);

  mockStreams[0]?.emitSamples([0, 1], 16_000);

  expect(onAudio).toHaveBeenCalledTimes(1);
});

test('capture fails when the system keeps silencing it', async () => {
  const microphone = createMicrophone(() => true);
  const onFailure = jest.fn();
  setInterval(() => mockStreams.at(-1)?.emitSamples([0, 0], 16_000), 100);
  await new AudioCapture(microphone, { onChunk: jest.fn(), onFailure }).start();

  await jest.advanceTimersByTimeAsync(4 * CAPTURE_STALL_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('delivers no buffer after stopCapture', async () => {
  const onAudio = jest.fn();
  const microphone = createMicrophone();
  await microphone.startCapture(onAudio);
  await microphone.stopCapture();

  mockStreams[0]?.emitSamples([1], 16_000);

  expect(onAudio).not.toHaveBeenCalled();
});

test('stops a stream whose start is still in progress', async () => {
  mockStartStream.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 50)));
  const microphone = createMicrophone();

  void microphone.startCapture(jest.fn());
  await jest.advanceTimersByTimeAsync(10);
  void microphone.stopCapture();
  await jest.advanceTimersByTimeAsync(40);

  expect(mockStreams.map((stream) => stream.isStreaming)).toEqual([false]);
});

test('waits 300 ms between a stop and the next start', async () => {
  const microphone = createMicrophone();
  await microphone.startCapture(jest.fn());
  await microphone.stopCapture();

  void microphone.startCapture(jest.fn());

  await jest.advanceTimersByTimeAsync(299);
  expect(mockStartStream).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(mockStartStream).toHaveBeenCalledTimes(2);
});

test('a second startCapture replaces the running stream', async () => {
  const microphone = createMicrophone();
  await microphone.startCapture(jest.fn());

  void microphone.startCapture(jest.fn());
  await jest.runAllTimersAsync();

  expect(mockStreams.map((stream) => stream.isStreaming)).toEqual([false, true]);
});

test('rejects and releases the stream when start fails', async () => {
  mockStartStream.mockRejectedValueOnce(new Error('Microphone is busy'));

  await expect(createMicrophone().startCapture(jest.fn())).rejects.toThrow('Microphone is busy');

  expect(mockStreams[0]?.release).toHaveBeenCalledTimes(1);
});

test('starts again after a failed start', async () => {
  mockStartStream.mockRejectedValueOnce(new Error('Microphone is busy'));
  const microphone = createMicrophone();
  await microphone.startCapture(jest.fn()).catch(() => undefined);

  void microphone.startCapture(jest.fn());
  await jest.runAllTimersAsync();

  expect(mockStreams[1]?.isStreaming).toBe(true);
});
