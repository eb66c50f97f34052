import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useOverlayRegistration } from '../../contexts/OverlayContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The layer of a dialog or a sheet, above everything that was mounted earlier. Its content is
 * outside the navigation context. React Native's Modal is not used, because iOS cannot present the
 * share sheet or another modal while one is closing.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles(createStyles);
  const { durations } = useTheme();
  const isTopmost = useOverlayRegistration();
  useBackButton(onClose);
  // This runs before the portal mounts `children`, so a field among them keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        <Animated.View
          entering={FadeIn.duration(durations.normal)}
          exiting={FadeOut.duration(durations.normal)}
          style={styles.scrim}
        />
        {children}
      </View>
    </Portal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  });
