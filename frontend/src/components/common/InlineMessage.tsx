import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { TEXT_VARIANTS } from '../../styles/typography';
import { useStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface InlineMessageProps {
  message: string;
  /** An error is announced to screen readers when it appears. */
  tone?: 'error' | 'hint';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A line of small text with an icon, beside the control that it is about. */
export function InlineMessage({
  message,
  tone = 'error',
  icon = 'alert-circle',
  style,
}: InlineMessageProps): ReactNode {
  const styles = useStyles(createStyles);
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.row, style]}>
      <Icon
        name={icon}
        size={16}
        maxFontScale={2}
        color={isError ? 'error' : 'primary'}
        style={styles.icon}
      />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="label"
        color={isError ? 'error' : 'textSecondary'}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    icon: { lineHeight: TEXT_VARIANTS.label.lineHeight },
    message: { flexShrink: 1 },
  });
