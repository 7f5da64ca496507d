import { arc } from 'd3-shape';
import { ZONES } from '~/types/machine';

/** The logo is centred on the origin. */
export const LOGO_RADIUS = 50;
export const LOGO_HUB_RADIUS = 11;

const SEGMENT_ANGLE = (2 * Math.PI) / ZONES.length;

/** One segment per zone, clockwise from the bottom. */
export const LOGO_SEGMENTS = ZONES.map((zone) => ({
  zone,
  path:
    arc()({
      innerRadius: 30,
      outerRadius: LOGO_RADIUS,
      startAngle: Math.PI + (zone - 1) * SEGMENT_ANGLE,
      endAngle: Math.PI + zone * SEGMENT_ANGLE,
      padAngle: 0.1,
    }) ?? '',
}));
