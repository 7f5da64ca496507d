import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '~/components/ui/palette';
import { ZONES, type Zone } from '~/types/machine';

/** Keeps the marker inside its segment at both bounds, as a share of the segment width. */
const SEGMENT_INSET = 0.18;
const WIDTH = 16;
const HEIGHT = 9;
const MOVE_DURATION_MS = 400;

interface GaugeMarkerProps {
  zone: Zone;
  /** From 0 at the lower bound of `zone` to 1 at its upper bound. */
  position: number;
}

/** With Reduce Motion on, Reanimated moves the marker without an animation. */
export function GaugeMarker({ zone, position }: GaugeMarkerProps): ReactElement {
  const segmentOffset = zone - 1 + SEGMENT_INSET + position * (1 - 2 * SEGMENT_INSET);
  const percent = (segmentOffset / ZONES.length) * 100;
  // The view is as wide as the gauge, so a percentage translation needs no measurement.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${percent}%` as const, { duration: MOVE_DURATION_MS }) }],
  }));

  return (
    <Animated.View style={[{ pointerEvents: 'none' }, positionStyle]}>
      <Svg width={WIDTH} height={HEIGHT} style={{ marginLeft: -WIDTH / 2 }}>
        <Path d={`M0,0H${WIDTH}L${WIDTH / 2},${HEIGHT}Z`} fill={colors.foreground} />
      </Svg>
    </Animated.View>
  );
}
