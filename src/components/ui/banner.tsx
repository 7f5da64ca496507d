import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const bannerVariants = cva('min-h-11 flex-row items-center gap-2 rounded-xl border px-3', {
  variants: {
    tone: {
      primary: 'border-primary/40 bg-primary/15',
      warning: 'border-warning/20 bg-warning/10',
      destructive: 'border-destructive/20 bg-destructive/10',
    },
  },
});

export interface BannerProps {
  message: string;
  tone: 'primary' | 'warning' | 'destructive';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone, icon = TriangleAlert, action }: BannerProps): ReactElement {
  useAnnouncement(message);

  return (
    <View role="alert" className={bannerVariants({ tone })}>
      <Icon as={icon} tone={tone} size={18} />
      <Text tone={tone} className="flex-1 py-1 leading-[17px]">
        {message}
      </Text>
      {action && <Button variant="link" tone="default" {...action} />}
    </View>
  );
}
