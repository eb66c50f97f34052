import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../styles/useTheme';
import { AppText, type AppTextProps } from './AppText';
import { TextGroup } from './TextGroup';

/** The title of a dialog or a sheet. It takes the screen reader's focus once the overlay is in. */
export function OverlayHeading(textProps: AppTextProps): ReactNode {
  const headingRef = useRef<ComponentRef<typeof View>>(null);
  const { device } = useServices();
  const { durations } = useTheme();

  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current) device.focusScreenReader(headingRef.current);
    }, durations.slow);
    return () => clearTimeout(timer);
  }, [device, durations.slow]);

  return (
    <TextGroup ref={headingRef} role="heading">
      <AppText variant="title" {...textProps} />
    </TextGroup>
  );
}
