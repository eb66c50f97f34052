import type {
  StackCardInterpolatedStyle,
  StackCardInterpolationProps,
  StackNavigationOptions,
} from '@react-navigation/stack';
import type { ComponentProps } from 'react';
import { Animated, Easing } from 'react-native';

import type { Theme } from '../styles/theme';

function interpolateSheet({
  current: { progress },
  layouts,
}: StackCardInterpolationProps): StackCardInterpolatedStyle {
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
  });
  return { cardStyle: { transform: [{ translateY }] }, overlayStyle: { opacity: progress } };
}

/** For a route that renders a SheetPanel: it slides up over a scrim, and the panel handles drags. */
export function createSheetOptions({ colors, durations }: Theme): StackNavigationOptions {
  const scrimStyle = { flex: 1, backgroundColor: colors.scrim };
  return {
    presentation: 'transparentModal',
    gestureEnabled: false,
    cardOverlayEnabled: true,
    cardOverlay: ({ style }: Pick<ComponentProps<typeof Animated.View>, 'style'>) => (
      <Animated.View style={[scrimStyle, style]} />
    ),
    cardStyleInterpolator: interpolateSheet,
    transitionSpec: {
      open: {
        animation: 'timing',
        config: { duration: durations.slow, easing: Easing.out(Easing.poly(4)) },
      },
      close: {
        animation: 'timing',
        config: { duration: durations.normal, easing: Easing.in(Easing.quad) },
      },
    },
  };
}
