import {
  useRef,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { Button } from './button';
import { PressableCard } from './card';
import { MaxFontScaleContext } from './text';

const OPEN_OFFSET = -96;
const ACTION_MAX_FONT_SCALE = 1.5;

// The library's types predate React 18 and omit `children`.
const TypedSwipeRow = SwipeRow as unknown as ComponentType<
  ComponentProps<typeof SwipeRow> & { children: ReactNode; ref: Ref<SwipeRow<unknown>> }
>;

interface SwipeableCardProps {
  actionLabel: string;
  onAction: () => void;
  onPress: () => void;
  children: ReactNode;
}

/** A card with a destructive action behind it. Screen readers get the action without a swipe. */
export function SwipeableCard({
  actionLabel,
  onAction,
  onPress,
  children,
}: SwipeableCardProps): ReactElement {
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const isSwipingRef = useRef(false);
  const [isOpen, setIsOpen] = useState(false);

  function handleSettled(nextIsOpen: boolean): void {
    isSwipingRef.current = false;
    setIsOpen(nextIsOpen);
  }

  function closeRow(): void {
    rowRef.current?.closeRow();
  }

  /** The release that ends a swipe is not a tap. */
  function handlePress(): void {
    if (isSwipingRef.current) return;
    if (isOpen) closeRow();
    else onPress();
  }

  function handleAction(): void {
    closeRow();
    onAction();
  }

  return (
    <TypedSwipeRow
      ref={rowRef}
      disableRightSwipe
      recalculateHiddenLayout
      closeOnRowPress={false}
      rightOpenValue={OPEN_OFFSET}
      swipeGestureBegan={() => (isSwipingRef.current = true)}
      onRowDidOpen={() => handleSettled(true)}
      onRowDidClose={() => handleSettled(false)}
    >
      <View aria-hidden={!isOpen} className="flex-1 items-end">
        <MaxFontScaleContext value={ACTION_MAX_FONT_SCALE}>
          <Button
            variant="destructive"
            label={actionLabel}
            onPress={handleAction}
            className="w-[88px] flex-1 px-0"
          />
        </MaxFontScaleContext>
      </View>
      <PressableCard
        className="gap-2.5"
        onPress={handlePress}
        accessibilityActions={[{ name: 'remove', label: actionLabel }]}
        onAccessibilityAction={onAction}
      >
        {children}
      </PressableCard>
    </TypedSwipeRow>
  );
}
