import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLanguageTag } from '../../hooks/useLanguageTag';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Lang } from '../../types/language';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  lang?: Lang;
  icon?: IconName;
  /** Makes the chip a button, with a full-height touch target around the pill. */
  onPress?: () => void;
  isSelected?: boolean;
  /** Replaces `label` for screen readers, in the interface's language. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  lang,
  icon,
  onPress,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles(createStyles);
  const languageTag = useLanguageTag(accessibilityLabel === undefined ? lang : undefined);
  const contentColor = isSelected ? 'onPrimary' : 'primary';
  const pill = (
    <View style={[styles.pill, onPress && styles.pressablePill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={contentColor}
        lang={lang}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return pill;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      accessibilityLanguage={languageTag}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

const createStyles = ({ colors, radii, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      maxWidth: '100%',
      gap: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radii.card,
      backgroundColor: colors.chip,
    },
    pressablePill: { paddingHorizontal: spacing.md, paddingVertical: 6 },
    selected: { backgroundColor: colors.primary },
    label: { flexShrink: 1 },
    touchTarget: {
      minHeight: touchTarget,
      minWidth: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    pressed: { opacity: 0.6 },
  });
