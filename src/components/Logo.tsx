import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_HUB_RADIUS, LOGO_RADIUS, LOGO_SEGMENTS } from './logo-geometry';
import { colors, zoneColors } from './ui/palette';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-LOGO_RADIUS} ${-LOGO_RADIUS} ${2 * LOGO_RADIUS} ${2 * LOGO_RADIUS}`}
    >
      {LOGO_SEGMENTS.map(({ zone, path }) => (
        <Path key={zone} d={path} fill={zoneColors[zone]} />
      ))}
      <Circle r={LOGO_HUB_RADIUS} fill={colors.foreground} />
    </Svg>
  );
}
