import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { usePlanState } from '../../hooks/usePlanState';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

export function EmptyMeetings({ onStart }: { onStart: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const planState = usePlanState();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card aria-hidden style={styles.illustration}>
        <SampleLine original="Hello team" translation="Chào cả nhóm" />
        <Divider bold />
        <SampleLine original="我们开始吧" translation="Let’s get started" />
      </Card>
      <AppText role="heading" variant="title" align="center">
        {t('meetings.empty.title')}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('meetings.empty.message')}
      </AppText>
      <Button label={t('meetings.start')} icon="mic" onPress={onStart} style={styles.start} />
      {planState === 'freeAvailable' && (
        <AppText variant="label" color="textMuted" align="center">
          {t('meetings.empty.firstIsFree')}
        </AppText>
      )}
    </ScrollView>
  );
}

function SampleLine({
  original,
  translation,
}: Record<'original' | 'translation', string>): ReactNode {
  const styles = useStyles(createStyles);
  const textProps = {
    variant: 'label',
    lang: 'en',
    allowFontScaling: false,
    style: styles.column,
  } as const;
  return (
    <View style={styles.line}>
      <AppText {...textProps}>{original}</AppText>
      <AppText {...textProps} weight="medium" color="primary">
        {translation}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
    illustration: {
      width: '100%',
      maxWidth: 290,
      marginBottom: spacing.lg,
      paddingVertical: spacing.xs,
    },
    line: { flexDirection: 'row', paddingVertical: spacing.md },
    column: { flex: 1 },
    message: { maxWidth: 320 },
    start: { minWidth: 220, marginTop: spacing.lg, marginBottom: spacing.xs },
  });
