import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { BackButton } from './BackButton';
import { SafeArea } from './SafeArea';
import { FormScrollView } from './ui/form-scroll-view';
import { Text } from './ui/text';

const READABLE_WIDTH_CLASSES = 'w-full max-w-[640px] self-center px-4';

/** A banner that every screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  title: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  headerActions?: ReactNode;
  /** The content of the fixed bar at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  leading = <BackButton />,
  headerActions,
  footer,
  children,
}: ScreenProps): ReactElement {
  const banner = useContext(ScreenBannerContext);

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <SafeArea>
        <View className="border-b border-rule">
          <View className={`${READABLE_WIDTH_CLASSES} min-h-14 flex-row items-center py-1`}>
            {leading}
            <Text variant="title" role="heading" className="flex-1">
              {title}
            </Text>
            {headerActions}
          </View>
        </View>
        <FormScrollView contentClassName={`${READABLE_WIDTH_CLASSES} grow gap-3 py-4`}>
          {banner}
          {children}
        </FormScrollView>
        {!!footer && (
          <View className="border-t border-outline">
            <View className={`${READABLE_WIDTH_CLASSES} gap-2 py-3`}>{footer}</View>
          </View>
        )}
      </SafeArea>
    </KeyboardAvoidingView>
  );
}
