import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from './badge';
import { PressableCard } from './card';
import { Icon } from './icon';
import type { Tone } from './palette';
import { Text } from './text';

export interface RowContentProps {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  badge?: BadgeProps;
  detail?: string;
  detailTone?: Tone;
  /** Shown on the right. */
  children?: ReactNode;
}

export function RowContent({
  icon,
  iconTone = 'accent',
  title,
  badge,
  detail,
  detailTone,
  children,
}: RowContentProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon as={icon} tone={iconTone} size={22} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {!!detail && <Text tone={detailTone}>{detail}</Text>}
      </View>
      {children}
    </View>
  );
}

interface LinkRowProps extends Omit<RowContentProps, 'children'> {
  onPress: () => void;
}

/** A row that opens another screen. */
export function LinkRow({ onPress, ...contentProps }: LinkRowProps): ReactElement {
  return (
    <PressableCard className="py-2.5" onPress={onPress}>
      <RowContent {...contentProps}>
        <Icon as={ChevronRight} tone="secondary" />
      </RowContent>
    </PressableCard>
  );
}
