import { appendChunks, applyAck, createQueue } from '../../../../test/liveAudio';
import { INITIAL_STREAM_STATUS, StreamStatusTracker } from '../StreamStatusTracker';

function createTracker() {
  const queue = createQueue();
  let status = INITIAL_STREAM_STATUS;
  const tracker = new StreamStatusTracker(queue, (newStatus) => (status = newStatus));
  return {
    tracker,
    getStatus: () => status,
    recordSeconds(seconds: number, { isResponding = true } = {}) {
      appendChunks(queue, seconds * 10);
      tracker.updateStatus(isResponding);
    },
    acknowledgeUpTo(seconds: number) {
      queue.takeSendableChunks();
      applyAck(queue, seconds * 10 - 1);
      tracker.updateStatus(true);
    },
  };
}

it('is behind when 10 s of audio have no caption', () => {
  const { recordSeconds, getStatus } = createTracker();
  recordSeconds(0);
  recordSeconds(10);
  expect(getStatus()).toMatchObject({ connection: { kind: 'behind' }, backlogSec: 10 });
});

it('is not behind during a long utterance that has partials', () => {
  const { tracker, recordSeconds, getStatus } = createTracker();
  recordSeconds(0);
  recordSeconds(8);
  tracker.recordSegment({ endMs: 7_000, isFinal: false });
  recordSeconds(6);
  expect(getStatus()).toMatchObject({ connection: { kind: 'connected' }, backlogSec: 7 });
});

it.each([
  [25, 'catchingUp'],
  [26, 'connected'],
])('after an outage, with %i of 30 s acknowledged, is %s', (seconds, expectedKind) => {
  const { tracker, recordSeconds, acknowledgeUpTo, getStatus } = createTracker();
  tracker.recordClose(1006, '');
  recordSeconds(30, { isResponding: false });
  acknowledgeUpTo(seconds);
  expect(getStatus().connection.kind).toBe(expectedKind);
});

it.each([
  [1006, '', { kind: 'reconnecting' }],
  [1013, '', { kind: 'serviceUnavailable' }],
  [4401, '', { kind: 'connecting' }],
  [4429, 'account_audio_limit', { kind: 'limitReached', limit: 'account_audio_limit' }],
  [4429, 'unknown_limit', { kind: 'reconnecting' }],
])('maps close code %i with reason "%s" to %j', (code, reason, expectedState) => {
  const { tracker, getStatus } = createTracker();
  tracker.recordClose(code, reason);
  expect(getStatus().connection).toEqual(expectedState);
});

describe('after close code 1013', () => {
  function createTrackerInOutage() {
    const context = createTracker();
    context.recordSeconds(3);
    context.tracker.recordClose(1013, '');
    return context;
  }

  it('stays unavailable while the failed audio is unacknowledged', () => {
    const { acknowledgeUpTo, getStatus } = createTrackerInOutage();
    acknowledgeUpTo(1);
    expect(getStatus().connection.kind).toBe('serviceUnavailable');
  });

  it('is connected once the failed audio is acknowledged', () => {
    const { acknowledgeUpTo, getStatus } = createTrackerInOutage();
    acknowledgeUpTo(3);
    expect(getStatus().connection.kind).toBe('connected');
  });

  it('is connected after a final', () => {
    const { tracker, getStatus } = createTrackerInOutage();
    tracker.recordSegment({ endMs: 1_000, isFinal: true });
    tracker.updateStatus(true);
    expect(getStatus().connection.kind).toBe('connected');
  });
});

it.each([
  [60, true],
  [61, false],
])('with %i of 240 s acknowledged, has isBufferNearlyFull %s', (seconds, expected) => {
  const { recordSeconds, acknowledgeUpTo, getStatus } = createTracker();
  recordSeconds(240);
  acknowledgeUpTo(60);
  acknowledgeUpTo(seconds);
  expect(getStatus().isBufferNearlyFull).toBe(expected);
});
