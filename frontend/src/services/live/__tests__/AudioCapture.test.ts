import { FakeMicrophone } from '../../../../test/FakeMicrophone';
import { CAPTURE_STALL_TIMEOUT_MS } from '../../../config/live';
import { AudioCapture } from '../AudioCapture';

function createCapture() {
  const microphone = new FakeMicrophone();
  const listener = { onChunk: jest.fn(), onFailure: jest.fn() };
  return { microphone, listener, capture: new AudioCapture(microphone, listener) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps ten chunks a second when the capture rate changes', async () => {
  const { microphone, listener, capture } = createCapture();
  await capture.start();
  for (const sampleRate of [48_000, 16_000, 44_100]) {
    microphone.emitAudio({ samples: new Int16Array(sampleRate), sampleRate });
  }
  expect(listener.onChunk).toHaveBeenCalledTimes(30);
});

it('delivers the incomplete chunk on stop', async () => {
  const { microphone, listener, capture } = createCapture();
  await capture.start();
  microphone.emitAudio({ samples: new Int16Array(100), sampleRate: 16_000 });
  capture.stop();
  expect(listener.onChunk.mock.calls).toEqual([[new Int16Array(1_600)]]);
});

it('restarts a microphone that delivers nothing', async () => {
  const { microphone, capture } = createCapture();
  await capture.start();
  await jest.advanceTimersByTimeAsync(CAPTURE_STALL_TIMEOUT_MS);
  expect(microphone.startCount).toBe(2);
});

it('reports a failure when two restarts bring no audio', async () => {
  const { listener, capture } = createCapture();
  await capture.start();
  await jest.advanceTimersByTimeAsync(3 * CAPTURE_STALL_TIMEOUT_MS);
  expect(listener.onFailure).toHaveBeenCalledTimes(1);
});

it('reports a failure when route changes restart it in a loop without audio', async () => {
  const { listener, capture } = createCapture();
  await capture.start();
  for (let second = 0; second < 9; second += 1) {
    await capture.restart();
    await jest.advanceTimersByTimeAsync(1_000);
  }
  expect(listener.onFailure).toHaveBeenCalledTimes(1);
});

it('survives any number of stalls that a restart fixes', async () => {
  const { microphone, listener, capture } = createCapture();
  await capture.start();
  for (let stallCount = 0; stallCount < 5; stallCount += 1) {
    await jest.advanceTimersByTimeAsync(CAPTURE_STALL_TIMEOUT_MS);
    microphone.emitSilence(0.1);
  }
  expect(listener.onFailure).not.toHaveBeenCalled();
});

it('reports a failure without a timeout when the microphone refuses to start', async () => {
  const { microphone, listener, capture } = createCapture();
  microphone.isBusy = true;
  await capture.start();
  expect(listener.onFailure).toHaveBeenCalledTimes(1);
});

it('leaves the microphone off when stopped during a restart', async () => {
  const { microphone, capture } = createCapture();
  await capture.start();
  const restarting = capture.restart();
  capture.stop();
  await restarting;
  await jest.advanceTimersByTimeAsync(CAPTURE_STALL_TIMEOUT_MS);
  expect(microphone.isCapturing).toBe(false);
});
