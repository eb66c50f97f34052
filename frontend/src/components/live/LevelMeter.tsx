import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectInputLevel } from '../../store/live/selectors';
import { useTheme } from '../../styles/useTheme';

const BAR_HEIGHTS = [10, 18, 26, 16, 34, 22, 28, 14, 9];
const BAR_WIDTH = 3;

/** The microphone's input level. Silence is a row of dots. */
export function LevelMeter({ isPaused }: { isPaused: boolean }): ReactNode {
  const { colors, durations } = useTheme();
  const inputLevel = useAppSelector(selectInputLevel);
  const level = useSharedValue(0);

  useEffect(() => {
    level.set(withTiming(isPaused ? 0 : inputLevel, { duration: durations.fast }));
  }, [durations, inputLevel, isPaused, level]);

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_HEIGHTS.map((height) => (
        <LevelBar
          key={height}
          height={height}
          level={level}
          color={isPaused ? colors.inputBorder : colors.accent}
        />
      ))}
    </View>
  );
}

interface LevelBarProps {
  height: number;
  level: SharedValue<number>;
  color: string;
}

function LevelBar({ height, level, color }: LevelBarProps): ReactNode {
  // A transform, unlike a height, animates without a layout pass.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.max(BAR_WIDTH / height, level.get()) }],
  }));
  return <Animated.View style={[styles.bar, { height, backgroundColor: color }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH },
});
