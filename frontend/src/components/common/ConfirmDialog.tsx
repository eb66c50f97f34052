import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While true, the dialog shows progress and cannot be dismissed. */
  isBusy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown beneath the message. Text fields belong in a BottomSheet, which avoids the keyboard. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  ...dialogProps
}: DialogProps & { isVisible: boolean }): ReactNode {
  if (!isVisible) return null;

  const cancelUnlessBusy = (): void => {
    if (!dialogProps.isBusy) dialogProps.onCancel();
  };
  return (
    <Overlay onClose={cancelUnlessBusy}>
      <Dialog {...dialogProps} onCancel={cancelUnlessBusy} />
    </Overlay>
  );
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { durations } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      exiting={FadeOut.duration(durations.fast)}
      style={[styles.placement, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
      <View role="dialog" style={styles.dialog}>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          onContentSizeChange={() => {
            if (error) scrollViewRef.current?.scrollToEnd();
          }}
          contentContainerStyle={styles.body}
        >
          <OverlayHeading variant="heading" weight="bold">
            {title}
          </OverlayHeading>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          {children}
          {error ? <Banner tone="error" icon="alert-circle-outline" message={error} /> : null}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isBusy}
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    placement: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 360,
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
    // Labels that do not fit side by side stack, with the confirming button on top.
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.md,
      padding: spacing.xl,
      paddingTop: spacing.md,
    },
    action: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
  });
