import {useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type {ColorName} from '@constants/theme';
import {useTheme} from '@context/ThemeContext';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  color?: ColorName;
}

/** A pulsing block that stands in for content during the first load. */
export function Skeleton({
  width = '100%',
  height = 12,
  color = 'track',
}: SkeletonProps) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0.5, {duration: PULSE_DURATION_MS});
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const borderRadius = Math.min(height / 2, 12);
  return (
    <Animated.View
      style={[
        {width, height, borderRadius, backgroundColor: colors[color]},
        pulseStyle,
      ]}
    />
  );
}
