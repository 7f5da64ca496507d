import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '~/components/ui/icon';
import { colors } from '~/components/ui/palette';
import { Text } from '~/components/ui/text';
import { SimulatorControls, type SimulatorControlsProps } from './SimulatorControls';

interface DevFrameProps extends SimulatorControlsProps {
  children: ReactNode;
}

/** Lays the simulator panel out above the app, so that it never covers a control. */
export function DevFrame({ children, ...controlProps }: DevFrameProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <SafeAreaProvider>
      <SafeAreaView
        edges={['top', 'left', 'right']}
        style={{ backgroundColor: colors.muted, maxHeight: '45%' }}
      >
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          className="h-11 flex-row items-center justify-between px-4"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="label">Simulator</Text>
          <Icon as={isExpanded ? ChevronUp : ChevronDown} tone="secondary" />
        </Pressable>
        {isExpanded && (
          <ScrollView>
            <SimulatorControls {...controlProps} />
          </ScrollView>
        )}
      </SafeAreaView>
      <View className="flex-1">{children}</View>
    </SafeAreaProvider>
  );
}
