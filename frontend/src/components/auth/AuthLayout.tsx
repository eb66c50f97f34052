import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ReaderLangButton } from './ReaderLangButton';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, onBack, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const isCompact = useIsCompactLayout();
  const insets = useSafeAreaInsets();

  // iOS insets the scroll view for the keyboard. An edge-to-edge Android window is not resized.
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.fill}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.topBar}>
            {onBack && (
              <IconButton
                icon="chevron-back"
                accessibilityLabel={t('common.back')}
                onPress={onBack}
              />
            )}
            <ReaderLangButton style={styles.readerLang} />
          </View>
          <View style={styles.center}>
            <Card style={[styles.card, isCompact && styles.compactCard]}>
              <View style={styles.heading}>
                <BrandMark size={isCompact ? 48 : 64} />
                <AppText
                  role="heading"
                  variant={onBack ? 'title' : 'display'}
                  align="center"
                  style={styles.title}
                >
                  {title}
                </AppText>
                <AppText variant="label" color="textMuted" align="center">
                  {subtitle}
                </AppText>
              </View>
              {children}
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const createStyles = ({ maxContentWidth, radii, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: spacing.lg },
    topBar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
    readerLang: { flexShrink: 1, marginLeft: 'auto' },
    center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xs },
    card: {
      width: '100%',
      maxWidth: maxContentWidth,
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.sheet,
    },
    compactCard: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    heading: { alignItems: 'center', marginBottom: spacing.xs },
    title: { marginTop: spacing.sm },
  });
