import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  /** Set for a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  color = 'text',
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : color} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, touchTarget }: Theme) =>
  StyleSheet.create({
    button: {
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    plain: {},
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    disabled: { opacity: 0.45 },
  });
