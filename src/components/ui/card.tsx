import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { mergeClasses } from './merge-classes';

export const CARD_CLASSES = 'rounded-xl border border-outline bg-card p-3';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={mergeClasses(CARD_CLASSES, className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClasses(CARD_CLASSES, 'min-h-11 active:bg-input', className)}
      {...props}
    />
  );
}
