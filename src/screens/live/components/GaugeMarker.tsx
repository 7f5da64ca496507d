import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '~/components/ui/palette';

const WIDTH = 16;
const HEIGHT = 9;
const MOVE_DURATION_MS = 400;

interface GaugeMarkerProps {
  /** From 0 at the left edge of the gauge to 1 at the right. */
  position: number;
}

/** With Reduce Motion on, Reanimated moves the marker without an animation. */
export function GaugeMarker({ position }: GaugeMarkerProps): ReactElement {
  // The view is as wide as the gauge, so a percentage translation needs no measurement.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(`${position * 100}%` as const, { duration: MOVE_DURATION_MS }) },
    ],
  }));

  return (
    <Animated.View style={[{ pointerEvents: 'none' }, positionStyle]}>
      <Svg width={WIDTH} height={HEIGHT} style={{ marginLeft: -WIDTH / 2 }}>
        <Path d={`M0,0H${WIDTH}L${WIDTH / 2},${HEIGHT}Z`} fill={colors.foreground} />
      </Svg>
    </Animated.View>
  );
}
