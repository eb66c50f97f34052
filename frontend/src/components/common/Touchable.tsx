import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useLanguageTag } from '../../hooks/useLanguageTag';
import { useTheme } from '../../styles/useTheme';
import type { Lang } from '../../types/language';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
  /** The language of the label, when it is not the interface's. */
  lang?: Lang;
};

/** A pressable area with the platform's feedback, clipped to its border radius. */
export function Touchable({ children, lang, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLanguage={useLanguageTag(lang)}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
