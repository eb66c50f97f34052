import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { SYSTEM_FONTS, TEXT_VARIANTS } from '../../styles/typography';
import { useStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** Spoken by screen readers whenever it changes. The default is `message`. */
  announcement?: string;
  /** A short value at the end, such as a timer. It is not announced. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Square corners, for a banner that spans the screen. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon,
  message,
  announcement = message,
  detail,
  action,
  onDismiss,
  isFullWidth = false,
  style,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { content, ground } = TONE_COLORS[tone];
  // A full-width banner is pinned above the content, which must keep some room.
  const maxFontScale = isFullWidth ? 1.4 : 2;
  const textProps = {
    variant: 'label',
    color: content,
    maxFontSizeMultiplier: maxFontScale,
  } as const;
  useAnnouncement(announcement);

  return (
    <View
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: colors[ground] },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={content} maxFontScale={maxFontScale} style={styles.icon} />
      <View style={styles.body}>
        <AppText {...textProps} role="alert" weight="medium" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText {...textProps} weight="bold">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {detail !== undefined && (
        <AppText {...textProps} style={styles.detail}>
          {detail}
        </AppText>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          color={content}
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const createStyles = ({ radii, spacing, touchTarget }: Theme) => {
  const { lineHeight } = TEXT_VARIANTS.label;
  // Centres the first line of text on the controls beside it.
  const linePadding = (touchTarget - lineHeight) / 2;
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: 10,
      paddingHorizontal: spacing.lg,
    },
    rounded: { borderRadius: radii.input },
    icon: { lineHeight, marginTop: linePadding },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-start',
      columnGap: spacing.md,
    },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: linePadding },
    action: {
      minWidth: touchTarget,
      minHeight: touchTarget,
      alignItems: 'center',
      // The label lines up with the message when it wraps beneath it.
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: linePadding,
      borderRadius: radii.input,
    },
    // Be Vietnam Pro has no tabular figures.
    detail: { ...SYSTEM_FONTS.medium, fontVariant: ['tabular-nums'], marginTop: linePadding },
    dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  });
};
