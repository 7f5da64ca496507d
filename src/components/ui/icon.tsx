import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toneColors, type Tone } from './palette';

interface IconProps {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ as: Glyph, tone = 'default', size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={toneColors[tone]} size={size} />
    </View>
  );
}
