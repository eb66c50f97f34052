import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { ToastContext } from '../../contexts/ToastContext';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3500;

/** Shows a short message at the top of the screen, where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const { durations, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { device } = useServices();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    device.announce(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(durations.normal)}
          exiting={FadeOut.duration(durations.fast)}
          style={[styles.placement, { top: insets.top + spacing.sm }]}
        >
          <AppText
            role="alert"
            variant="label"
            weight="medium"
            color="background"
            align="center"
            style={styles.toast}
          >
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    placement: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
      borderRadius: radii.sheet,
      backgroundColor: colors.text,
      overflow: 'hidden',
    },
  });
