import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from './card';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface SectionProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
  className?: string;
}

export function Section({ title, accessory, children, className }: SectionProps): ReactElement {
  return (
    <View className={mergeClasses('gap-2', className)}>
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

export function CardSection(props: Omit<SectionProps, 'className'>): ReactElement {
  return <Section className={CARD_CLASSES} {...props} />;
}
