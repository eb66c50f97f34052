import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Always decorative: the text beside it says what is in progress. */
export function Spinner({ size = 'small', color = 'primary' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
