import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Lets an icon beside text grow with the text size, up to this factor. */
  maxFontScale?: number;
  style?: StyleProp<TextStyle>;
}

/** Always decorative: the control or the text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  maxFontScale = 1,
  style,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      style={style}
    />
  );
}

/** Makes Paper's own components draw Ionicons. */
export const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Ionicons aria-hidden name={name as IconName} size={size} color={color} />
  ),
};
