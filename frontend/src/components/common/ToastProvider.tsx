import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useServices } from '../../contexts/ServicesContext';
import { ToastContext } from '../../contexts/ToastContext';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3500;
/** Clears the tallest bar that a screen has at its bottom edge. */
const BOTTOM_OFFSET = 140;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const { device } = useServices();
  const [toast, setToast] = useState({ id: 0, message: '', isVisible: false });

  const showToast = useCallback(
    (message: string) => {
      setToast(({ id }) => ({ id: id + 1, message, isVisible: true }));
      device.announce(message);
    },
    [device],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <Snackbar
        // A new key restarts the timer when one toast replaces another.
        key={toast.id}
        visible={toast.isVisible}
        duration={TOAST_DURATION_MS}
        onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
        accessibilityLiveRegion="none"
        pointerEvents="none"
        wrapperStyle={styles.placement}
        style={styles.toast}
      >
        <AppText role="alert" variant="label" weight="medium" color="background">
          {toast.message}
        </AppText>
      </Snackbar>
    </ToastContext>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    placement: { bottom: BOTTOM_OFFSET },
    toast: { marginHorizontal: spacing.lg, borderRadius: radii.button },
  });
