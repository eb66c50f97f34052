import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState, Linking, Vibration } from 'react-native';

import type { Device, HapticKind } from '../../types/services';

/** Alternating pause and vibration durations. iOS uses the pauses only. */
const VIBRATION_PATTERN_MS = [0, 400, 250, 400];

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Haptics and the wake lock are optional, and reject when Android has no current activity. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function createDevice(): Device {
  return {
    createUuid: randomUUID,
    playHaptic: (kind) => ignoreRejection(HAPTICS[kind]()),
    vibrate: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    keepScreenAwake() {
      const tag = randomUUID();
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
    openSystemSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
