import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

const FIELD_MARGIN = 16;

/** A text field reports its view on focus, and null on blur. */
export const FieldFocusContext = createContext<(field: View | null) => void>(() => undefined);

interface FormScrollViewProps {
  contentClassName: string;
  children: ReactNode;
}

/** Keeps the focused text field in view when the keyboard shrinks the scroll view. iOS does not. */
export function FormScrollView({ contentClassName, children }: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  function handleFieldFocus(field: View | null): void {
    focusedFieldRef.current = field;
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height + FIELD_MARGIN - layout.height) });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={handleLayout}
    >
      <View ref={contentRef} className={contentClassName}>
        <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}
