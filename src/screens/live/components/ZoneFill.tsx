import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FADE_TIMING } from '~/components/ui/motion';
import { colors, zoneColors } from '~/components/ui/palette';
import type { Zone } from '~/types/machine';

interface ZoneFillProps {
  zone: Zone | undefined;
  opacity?: number;
}

/** Fills its parent with the zone colour, and fades between zones. */
export function ZoneFill({ zone, opacity = 1 }: ZoneFillProps): ReactElement {
  const color = zone ? zoneColors[zone] : colors.input;
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(color, FADE_TIMING) }));

  return <Animated.View style={[StyleSheet.absoluteFill, { opacity }, colorStyle]} />;
}
