import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState } from 'react-native';

import { createDevice } from '../device';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const device = createDevice();

beforeEach(() => jest.clearAllMocks());

test.each(['success', 'warning'] as const)('plays the %s haptic', (kind) => {
  device.playHaptic(kind);

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(kind);
});

test('releases only the wake lock of the caller', () => {
  const releaseFirst = device.keepScreenAwake();
  device.keepScreenAwake();
  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();

  releaseFirst();

  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test('queues screen reader announcements', () => {
  device.announce('Hello team');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Hello team', {
    queue: true,
  });
});

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('app state %s calls the foreground listener %i times', (state, callCount) => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(callCount);
});
