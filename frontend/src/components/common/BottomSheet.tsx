import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';

import { useOverlayRegistration } from '../../contexts/OverlayContext';
import { useBackButton } from '../../hooks/useBackButton';
import type { Theme } from '../../styles/theme';
import { useStyles, useTheme } from '../../styles/useTheme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** A sheet over the current screen. Its content is outside the navigation context. */
export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactNode {
  return isVisible ? <OpenSheet {...panelProps} /> : null;
}

function OpenSheet(panelProps: SheetPanelProps): ReactNode {
  const styles = useStyles(createStyles);
  const { durations } = useTheme();
  const isTopmost = useOverlayRegistration(true);
  useBackButton(panelProps.onClose);

  return (
    <Portal>
      <View aria-hidden={!isTopmost} style={styles.layer}>
        <Animated.View
          entering={FadeIn.duration(durations.normal)}
          exiting={FadeOut.duration(durations.normal)}
          style={styles.scrim}
        />
        <Animated.View
          entering={SlideInDown.duration(durations.normal)}
          exiting={SlideOutDown.duration(durations.normal)}
          style={styles.layer}
        >
          <SheetPanel {...panelProps} />
        </Animated.View>
      </View>
    </Portal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  });
