import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectStorageNotice } from '../../store/app/selectors';
import { storageNoticeDismissed } from '../../store/app/slice';
import { Banner } from './Banner';

/** Shows a storage problem above the focused screen, and moves the screen down to make room. */
export function StorageNoticeLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectStorageNotice);
  const isShown = useIsFocused() && notice !== null;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isShown ? { ...insets, top: 0 } : insets),
    [insets, isShown],
  );

  return (
    <View style={styles.layout}>
      {isShown && (
        <Banner
          isFullWidth
          tone={notice === 'saveFailed' ? 'error' : 'warning'}
          icon="warning-outline"
          message={
            notice === 'saveFailed'
              ? getErrorMessage('storage_failed')
              : t(`common.storageNotice.${notice}`)
          }
          onDismiss={() => dispatch(storageNoticeDismissed())}
          style={{ paddingTop: insets.top }}
        />
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ layout: { flex: 1 } });
