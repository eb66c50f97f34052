import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/useTheme';

/** Always decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  // ActivityIndicator does not translate `aria-hidden` to the native props.
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
