import { AppRegistry, AppState, PermissionsAndroid, Platform } from 'react-native';

import { recordingSessionModule } from '../../../../modules/recording-session';
import {
  createRecordingSession,
  hasSilencedClient,
  registerRecordingTask,
} from '../recordingSession';

jest.mock('../../../../modules/recording-session', () => ({
  RECORDING_TASK_NAME: 'RecordingSession',
  recordingSessionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    addListener: jest.fn(),
    hasSilencedClient: jest.fn(() => true),
  },
}));

const NOTIFICATION = { channelName: 'Meetings', title: 'Recording', body: 'Tap to open' };

const nativeModule = jest.mocked(recordingSessionModule);
let requestPermission: jest.SpyInstance;

function setPlatform(os: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android', 33);
  requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

afterEach(() => jest.restoreAllMocks());

test('starts the native session although the notification permission is denied', async () => {
  requestPermission.mockResolvedValue('denied');

  await createRecordingSession().startSession(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledWith('Meetings', 'Recording', 'Tap to open');
});

test('requests the notification permission once in a session', async () => {
  const session = createRecordingSession();

  await session.startSession(NOTIFICATION);
  await session.startSession({ ...NOTIFICATION, title: 'Paused' });

  expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
});

test.each([
  ['android', 32],
  ['ios', 33],
] as const)('requests no notification permission on %s %i', async (os, version) => {
  setPlatform(os, version);

  await createRecordingSession().startSession(NOTIFICATION);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('does not start a session that was stopped during the permission prompt', async () => {
  const session = createRecordingSession();

  await Promise.all([session.startSession(NOTIFICATION), session.stopSession()]);

  expect(nativeModule.start).not.toHaveBeenCalled();
});

test('stops the native session', async () => {
  await createRecordingSession().stopSession();

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

describe('in the background', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    AppState.currentState = 'background';
  });

  afterEach(() => {
    jest.useRealTimers();
    AppState.currentState = 'active';
  });

  test('Android stops the native session after 30 s', async () => {
    void createRecordingSession().stopSession();

    await jest.advanceTimersByTimeAsync(29_999);
    expect(nativeModule.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('a delayed stop does not end the next session', async () => {
    const session = createRecordingSession();
    void session.stopSession();

    await session.startSession(NOTIFICATION);
    await jest.runAllTimersAsync();

    expect(nativeModule.stop).not.toHaveBeenCalled();
  });

  test('iOS stops the native session without a delay', async () => {
    setPlatform('ios', 26);

    await createRecordingSession().stopSession();

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, reports a silenced client as %s', (os, expected) => {
  setPlatform(os, 33);

  expect(hasSilencedClient()).toBe(expected);
});

test('forwards the type of a native event', () => {
  const listener = jest.fn();
  createRecordingSession().subscribe(listener);

  nativeModule.addListener.mock.lastCall?.[1]({ type: 'interruptionBegan' });

  expect(listener).toHaveBeenCalledWith('interruptionBegan');
});

test('registers a Headless JS task that stays pending', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerRecordingTask();
  const task = register.mock.lastCall?.[1]();

  const outcome = await Promise.race([
    task?.({}),
    new Promise((resolve) => setTimeout(resolve, 0, 'pending')),
  ]);

  expect(outcome).toBe('pending');
});
