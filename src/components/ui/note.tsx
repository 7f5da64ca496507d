import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface NoteProps {
  children: string;
}

export function Note({ children }: NoteProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon as={Info} tone="secondary" size={16} />
      <Text variant="caption" className="flex-1 leading-[16px]">
        {children}
      </Text>
    </View>
  );
}
