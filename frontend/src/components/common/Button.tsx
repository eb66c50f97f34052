import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  tonal: 'primary',
  danger: 'onError',
  text: 'primary',
};

/** Paper's own Button truncates its label to one line, which large text sizes do not fit. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontScale,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  const contentColor = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  const iconProps = {
    size: size === 'small' ? 16 : 20,
    color: contentColor,
    maxFontScale: maxFontScale ?? 1.5,
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => void onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && <Icon name={icon} {...iconProps} />}
      <AppText
        variant={size === 'small' ? 'label' : 'body'}
        weight="semibold"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} {...iconProps} />}
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing, touchTarget }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    regular: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
    small: { minHeight: touchTarget, gap: 6, paddingHorizontal: spacing.md },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
    tonal: { backgroundColor: colors.chip },
    danger: { backgroundColor: colors.error },
    text: {},
    disabled: { backgroundColor: colors.border, borderColor: colors.border },
    label: { flexShrink: 1 },
  });
