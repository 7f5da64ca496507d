import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { CardSection } from '~/components/ui/section';
import { Text } from '~/components/ui/text';

interface ChecklistProps {
  title: string;
  items: string[];
}

export function Checklist({ title, items }: ChecklistProps): ReactElement {
  return (
    <CardSection title={title}>
      {items.map((item) => (
        <View key={item} className="flex-row gap-2">
          <Icon as={Check} tone="accent" size={18} />
          <Text variant="row" className="flex-1">
            {item}
          </Text>
        </View>
      ))}
    </CardSection>
  );
}
