import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../styles/useTheme';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** A pressable area with the platform's feedback, clipped to its border radius. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
