import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1 rounded-full bg-foreground/15"
    >
      <View className="h-1 rounded-full bg-primary-pale" style={{ width: `${percent}%` }} />
    </View>
  );
}
