import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { TONE_COLORS, type Tone } from './tones';

interface StatusViewProps {
  /** Without an icon, the view shows a spinner. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** An empty, loading or error state. It fills its parent, and scrolls when the text is large. */
export function StatusView({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: StatusViewProps): ReactNode {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { content, ground } = TONE_COLORS[tone];

  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        {icon ? <Icon name={icon} size={32} color={content} /> : <Spinner color={content} />}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </ScrollView>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
    },
    badge: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.sm,
      borderRadius: radii.pill,
    },
    message: { maxWidth: 340 },
    action: { minWidth: 180, marginTop: spacing.lg },
  });
