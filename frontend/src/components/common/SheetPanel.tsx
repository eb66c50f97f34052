import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { IconButton } from './IconButton';
import { OverlayHeading } from './OverlayHeading';
import { SheetBody, type SheetBodyProps } from './SheetBody';

export interface SheetPanelProps extends SheetBodyProps {
  /** With an element here, `children` must contain the OverlayHeading. */
  title: string | ReactElement;
  onClose: () => void;
}

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

/** The panel of a sheet, at the bottom of its parent. A tap above it or a downward drag closes it. */
export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { durations, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isClosing = !canceled && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      if (isClosing) scheduleOnRN(onClose);
      // `onClose` may ask for confirmation and leave the sheet open, so the panel always returns.
      const returnDelayMs = isClosing ? durations.slow : 0;
      dragOffset.set(withDelay(returnDelayMs, withTiming(0, { duration: durations.normal })));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset that the panel already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[styles.outside, { minHeight: insets.top + spacing.sm }]}
      />
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onClose}
        style={[styles.panel, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.title}>
                {typeof title === 'string' ? <OverlayHeading>{title}</OverlayHeading> : title}
              </View>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <SheetBody footer={footer}>{children}</SheetBody>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, maxContentWidth, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    outside: { flexGrow: 1 },
    panel: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: maxContentWidth,
      backgroundColor: colors.card,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
    },
    title: { flex: 1 },
  });
