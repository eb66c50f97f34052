import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useOverlayRegistration } from '../../contexts/OverlayContext';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { OverlayHeading } from './OverlayHeading';

interface ConfirmDialogProps {
  isVisible: boolean;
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
  /** Shown beneath the message; a text field stays above the keyboard. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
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
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTopmost = useOverlayRegistration(isVisible);

  return (
    <Portal>
      <KeyboardAvoidingView aria-hidden={!isTopmost} behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isVisible}
            dismissable={!isBusy}
            onDismiss={isBusy ? undefined : onCancel}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.placement}
            contentContainerStyle={styles.surface}
          >
            <View role="dialog" aria-label={title} style={styles.dialog}>
              <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
                <OverlayHeading variant="heading" weight="bold">
                  {title}
                </OverlayHeading>
                {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
                {children}
                {error ? <InlineMessage message={error} /> : null}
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
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    layer: { flex: 1, pointerEvents: 'box-none' },
    placement: { alignItems: 'center', padding: spacing.lg },
    surface: {
      width: '100%',
      maxWidth: 360,
      maxHeight: '100%',
      borderRadius: radii.sheet,
      backgroundColor: colors.card,
    },
    dialog: { flexShrink: 1 },
    body: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
    // Labels that do not fit side by side stack, with the confirming button on top.
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      gap: spacing.md,
      padding: spacing.xl,
      paddingTop: spacing.lg,
    },
    action: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
  });
