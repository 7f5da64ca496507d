import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SafeAreaProps {
  children: ReactNode;
}

/** The only component that applies safe-area insets. */
export function SafeArea({ children }: SafeAreaProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {children}
    </View>
  );
}
