import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from './palette';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  height: number;
}

export function Skeleton({ height }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      style={[{ height, borderRadius: 12, backgroundColor: colors.input }, pulseStyle]}
    />
  );
}
