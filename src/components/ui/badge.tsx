import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const badgeVariants = cva('rounded-full px-2 py-0.5', {
  variants: {
    tone: {
      primary: 'bg-primary/20',
      success: 'bg-success/15',
      warning: 'bg-warning/15',
      destructive: 'bg-destructive/15',
      secondary: 'bg-input',
    },
  },
});

export interface BadgeProps {
  label: string;
  tone: 'primary' | 'success' | 'warning' | 'destructive' | 'secondary';
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View className={badgeVariants({ tone })}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
