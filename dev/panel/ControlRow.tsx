import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClasses } from '~/components/ui/merge-classes';
import { Text } from '~/components/ui/text';

export interface Control {
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

interface ControlRowProps {
  title: string;
  controls: Control[];
}

export function ControlRow({ title, controls }: ControlRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" className="w-16">
        {title}
      </Text>
      {controls.map(({ label, isActive, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`${title}: ${label}`}
          className={mergeClasses(
            'h-8 grow items-center justify-center rounded-lg px-1 active:opacity-70',
            isActive ? 'bg-primary' : 'bg-background',
          )}
          onPress={onPress}
        >
          <Text variant="badge">{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}
