import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { useTheme } from '../../styles/useTheme';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A sheet over the current screen. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactNode {
  const { durations } = useTheme();
  if (!isVisible) return null;

  return (
    <Overlay onClose={panelProps.onClose}>
      <Animated.View
        entering={SlideInDown.duration(durations.normal)}
        exiting={SlideOutDown.duration(durations.normal)}
        style={styles.layer}
      >
        <SheetPanel {...panelProps} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
