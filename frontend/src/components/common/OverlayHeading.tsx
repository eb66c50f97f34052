import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useTheme } from '../../styles/useTheme';
import { AppText, type AppTextProps } from './AppText';

/** The title of a dialog or a sheet. It takes the screen reader's focus once the overlay is in. */
export function OverlayHeading({ style, ...textProps }: AppTextProps): ReactNode {
  const headingRef = useRef<ComponentRef<typeof View>>(null);
  const { durations } = useTheme();

  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current) AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    }, durations.slow);
    return () => clearTimeout(timer);
  }, [durations.slow]);

  return (
    <View ref={headingRef} accessible role="heading">
      <AppText variant="title" {...textProps} style={style} />
    </View>
  );
}
